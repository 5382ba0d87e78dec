import { feedRoutes } from './routes.js';
import { createFeedService } from './service.js';

export { newestInOwnLanguages, SECTION_SIZE } from './queries.js';

export function createFeed(context) {
  const service = createFeedService(context);
  feedRoutes(context.routes, service);
  return { service };
}
