import { impactRoutes } from './routes.js';
import { createImpactService } from './service.js';

export function createImpact(context) {
  const service = createImpactService(context);
  impactRoutes(context.routes, service);
  return { service };
}
