import { createSearchService } from './service.js';

export { documentRow, partRow } from './documents.js';

export const createSearch = (context) => ({ service: createSearchService(context) });
