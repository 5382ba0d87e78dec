import { mapPage } from '../../platform/database/paging.js';
import * as queries from './queries.js';

const isOther = (userId, actorId) => userId && userId !== actorId;

/**
 * Domains declare `notificationKinds`. Each kind has:
 * - `subject(viewer)`: a select of one JSON object about the notification `n`, or of no row when
 *   the viewer may not see it. A notification thus copies no content, and goes when its subject is
 *   hidden or deleted. The viewer has only an `id`, which is SQL.
 * - `toggle`, unless it cannot be switched off.
 * - `despiteBlocks`, for news of one's own seat or application.
 * - `burst`: while one is unread, no second is made with the same `refId`.
 * - `mostUnread`: no more are made for a member who has this many unread.
 * - `mail`: `{ en, vi, afterMinutes?, onlyIf?(subject) }`. With a delay, it goes only if still unread.
 */
export function createNotificationService(context, subjects) {
  const { db, realtime, scheduler, mail, profiles, declared } = context;
  const present = (row) => ({ ...row, actor: profiles.presentPerson(row.actor) });

  const mailNow = (rows) =>
    mail.queueEach(
      'notification',
      rows.map(({ id, userId }) => ({ userId, ids: { notificationId: id } })),
    );

  function queueMail(made, { afterMinutes, onlyIf = () => true }) {
    const rows = made.flatMap(({ subject, copies }) => (onlyIf(subject) ? copies : []));
    if (rows.length === 0) return undefined;
    if (!afterMinutes) return mailNow(rows);
    const runAt = new Date(Date.now() + afterMinutes * 60_000);
    return scheduler.enqueue('mailUnread', { ids: rows.map(({ id }) => id) }, { runAt });
  }

  async function mailUnread({ ids }) {
    const unread = await queries.findUnread(db, ids);
    if (unread.length > 0) await mailNow(unread);
  }

  function tellOf(made) {
    for (const { copies, ...shared } of made)
      realtime.tellEach(copies, 'notification:new', present(shared));
  }

  async function make(type, wanted) {
    const kind = { type, ...declared('notificationKinds')[type] };
    const insertion = queries.insertion(kind, subjects.of(type), wanted);
    if (!kind.mail) return db.send(insertion, tellOf);
    const made = await db.rows(insertion);
    tellOf(made);
    await queueMail(made, kind.mail);
  }

  /**
   * Each notification is `{ userId, refId, sourceId?, actorId?, detail? }`. `refId` is what it opens;
   * `sourceId` is what caused it, where that differs; `detail` is a code, such as a new status.
   */
  async function notifyEach(type, notifications) {
    const wanted = notifications.filter(({ userId, actorId }) => isOther(userId, actorId));
    if (wanted.length > 0) await make(type, queries.wantedEach(wanted));
  }

  /** `userIds` may be SQL for an array, so that a crowd need not leave the database. */
  const notifyAll = (userIds, { type, ...notification }) =>
    make(type, queries.wantedByAll(userIds, notification));

  async function notify(userIds, notification) {
    const others = [...new Set(userIds)].filter((userId) => isOther(userId, notification.actorId));
    if (others.length > 0) await notifyAll(others, notification);
  }

  async function markRead(member, ids) {
    const changed = await queries.markRead(db, member.id, ids);
    if (changed > 0) realtime.tell([member.id], 'notification:read', { ids });
  }

  function tellDealtWith(rows) {
    const idsByMember = {};
    for (const { id, userId } of rows) (idsByMember[userId] ??= []).push(id);
    for (const [userId, ids] of Object.entries(idsByMember))
      realtime.tell([userId], 'notification:read', { ids });
  }

  async function find(id) {
    const row = await queries.findNotification(db, subjects.ofAny(), id);
    return row && present(row);
  }

  return {
    notify,
    notifyAll,
    notifyEach,
    mailUnread,
    /** `which` is `{ type, refId, sourceId?, userIds? }`; `type` and `refId` may be lists. */
    settle: (which) => queries.markReadConcerning(db, which, tellDealtWith),
    withdraw: (which) => queries.deleteConcerning(db, which, tellDealtWith),
    recipientsOf: (which) => queries.findRecipients(db, which),
    withdrawAllOf: async (userId) => tellDealtWith(await queries.deleteToAndFrom(db, userId)),
    find,
    list: async (member, query) =>
      mapPage(await queries.pageNotifications(db, subjects.ofAny(), member.id, query), present),
    countUnread: (member) => queries.countUnread(db, subjects.ofAny(), member.id),
    markRead,
  };
}
