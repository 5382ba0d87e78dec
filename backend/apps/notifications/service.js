import { mapPage } from '../../platform/database/paging.js';
import * as queries from './queries.js';

/**
 * Domains declare `notificationKinds`, each with `subject(viewer)`: a select of one JSON object
 * about the notification `n`, or of no row when the viewer may not see it. A notification thus
 * copies no content, and goes when its subject is hidden or deleted.
 */
export function createNotificationService({ db, realtime, profiles, declared }) {
  const kinds = () => declared('notificationKinds');
  const present = (row) => ({ ...row, actor: profiles.presentPerson(row.actor) });

  /** `refId` is what the notification opens; `sourceId` is what caused it, where that differs. */
  async function notify(userIds, { type, refId, sourceId = null, actorId = null }) {
    const recipients = userIds.filter((userId) => userId && userId !== actorId);
    if (recipients.length === 0) return;
    for (const { id, userId } of await queries.insertNotifications(db, recipients, {
      type,
      refId,
      sourceId,
      actorId,
    })) {
      const row = await queries.findNotification(db, kinds()[type], { id: userId }, id);
      if (row.subject) realtime.tell([userId], 'notification:new', present(row));
    }
  }

  async function markRead(member, ids) {
    const changed = await queries.markRead(db, member.id, ids);
    if (changed > 0) realtime.tell([member.id], 'notification:read', { ids });
  }

  return {
    notify,
    list: async (member, query) =>
      mapPage(await queries.pageNotifications(db, kinds(), member, query), present),
    countUnread: (member) => queries.countUnread(db, kinds(), member),
    markRead,
  };
}
