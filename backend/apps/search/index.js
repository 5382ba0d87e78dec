import { mergePendingEntries } from './queries.js';
import { searchRoutes } from './routes.js';
import { createSearchBoxService } from './searchBoxService.js';
import { createSearchService } from './service.js';

export { documentRow, MAX_BODY_LENGTH, partRow } from './documents.js';
export { foldedWords } from './words.js';

export function createSearch(context) {
  searchRoutes(context.routes, createSearchBoxService(context));
  return {
    service: createSearchService(context),
    tasks: { mergeSearchEntries: () => mergePendingEntries(context.db) },
  };
}
