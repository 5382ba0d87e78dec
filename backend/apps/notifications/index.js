import { notificationRoutes } from './routes.js';
import { createNotificationService } from './service.js';

export function createNotifications(context) {
  const service = createNotificationService(context);
  notificationRoutes(context.routes, service);
  return { service };
}
