import { createProfilePresenter } from './presenter.js';
import { profileRoutes } from './routes.js';
import { createProfileService } from './service.js';

export { person } from './queries.js';

export function createProfiles(context) {
  const service = createProfileService(context, createProfilePresenter(context));
  profileRoutes(context.routes, service);
  return { service };
}
