import { mapPage } from '../../platform/database/paging.js';
import { insertEntry, pageLog } from './logQueries.js';

export function createLogService({ db, notifications }, presenter) {
  const record = (moderator, action, { reason, ...entry }) =>
    insertEntry(db, { ...entry, action, moderatorId: moderator.id, reason: reason || null });

  /** The member learns what was done, but not by whom. */
  async function recordAndTell(moderator, action, entry) {
    const { id } = await record(moderator, action, entry);
    await notifications.notify([entry.memberId], { type: 'moderation', refId: id });
  }

  const list = async (query) => mapPage(await pageLog(db, query), presenter.presentEntry);

  return { record, recordAndTell, list };
}
