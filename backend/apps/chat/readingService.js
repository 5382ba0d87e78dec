import { batched } from '../../platform/database/batching.js';
import { mapPage } from '../../platform/database/paging.js';
import { found } from '../../platform/refusal.js';
import { findPartner } from './conversationQueries.js';
import * as queries from './messageQueries.js';

export function createReadingService({ db, realtime, notifications }, { presentMessage }) {
  const delivering = (mark) => async (keys) => {
    const marks = await mark(db, keys);
    for (const one of marks) realtime.tell([one.senderId], 'message:delivered', one);
    return marks;
  };
  const markDelivered = delivering(queries.markMessagesDelivered);

  async function list(member, conversationId, query) {
    const page = await queries.pageMessages(db, member, conversationId, query);
    if (page.items.length === 0) found(await findPartner(db, member, conversationId));
    const arriving = page.items.filter((one) => one.recipientId === member.id && !one.deliveredAt);
    if (arriving.length > 0) await markDelivered(arriving.map(({ id }) => id));
    return mapPage(page, presentMessage);
  }

  // Removed rather than marked, or a lively conversation would fill the list with read ones.
  async function endBurstIfRead(userId, conversationId) {
    if (!(await queries.hasUnread(db, userId, conversationId)))
      await notifications.withdraw({ type: 'message', refId: conversationId, userIds: [userId] });
  }

  async function markRead(member, { conversationId, seq }) {
    const mark = await queries.markRead(db, member, { conversationId, seq }, new Date());
    if (mark) realtime.tell([mark.senderId, member.id], 'message:read', mark);
    else found(await findPartner(db, member, conversationId));
    await endBurstIfRead(member.id, conversationId);
  }

  return {
    list,
    get: async (member, id) => presentMessage(found(await queries.findMessage(db, member, id))),
    countUnread: (member) => queries.countUnread(db, member),
    markRead,
    endBurstIfRead,
    markDelivered: batched('id', markDelivered),
    markAllDeliveredTo: batched('recipientId', delivering(queries.markAllDeliveredTo)),
  };
}
