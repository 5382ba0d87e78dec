import { createArchiveService } from './archiveService.js';
import { createDeletionService } from './deletionService.js';
import { noticeRoutes, ownDataRoutes } from './routes.js';

/**
 * Domains declare `memberData`, with either or both of:
 * - `erase(userId, { erasePosts })`: runs in a transaction, perhaps twice, later domains first
 * - `records(userId)`: a list of `{ name, select, key? }`. Each becomes a JSON file in the member's
 *   zip, and is read in pages by its `key`, a list of columns that is `['id']` unless given.
 */
export function createPrivacy(context) {
  const deletion = createDeletionService(context);
  ownDataRoutes(context, { deletion, archives: createArchiveService(context) });
  noticeRoutes(context);
  return { tasks: { eraseMember: deletion.erase } };
}
