import { cardRoutes } from './routes.js';
import { createCardService } from './service.js';

export function createCards(context) {
  const service = createCardService(context);
  cardRoutes(context.routes, service);
  return { service };
}
