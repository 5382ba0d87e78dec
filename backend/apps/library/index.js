import { createLibraryPresenter } from './presenter.js';
import { resourceRoutes } from './routes.js';
import { createResourceService } from './service.js';

export function createLibrary(context) {
  const resources = createResourceService(context, createLibraryPresenter(context));
  resourceRoutes(context.routes, resources);
  return { service: resources };
}
