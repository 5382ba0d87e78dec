import { feedSections } from './feedSections.js';
import { createLibraryPresenter } from './presenter.js';
import { resourceRoutes } from './routes.js';
import { createResourceService } from './service.js';

export function createLibrary(context) {
  const presenter = createLibraryPresenter(context);
  const resources = createResourceService(context, presenter);
  resourceRoutes(context.routes, resources);
  return { service: resources, feedSections: feedSections(context, presenter) };
}
