import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import * as queries from './conversationQueries.js';

export function createConversationService({ db, realtime, search }, { presentConversation }) {
  /** Runs a query, tells the members of the conversations that it gives, and gives the first. */
  const announcing =
    (change) =>
    async (...details) => {
      const changed = await change(db, ...details);
      for (const { id, memberIds } of changed)
        realtime.tell(memberIds, 'conversation:changed', { conversationId: id });
      return changed[0];
    };

  /** Refuses unless the member may write there. */
  async function partnerIn(member, conversationId) {
    const { partnerId, locked } = found(await queries.findPartner(db, member, conversationId));
    if (locked) throw new Refusal('conversation_locked');
    return partnerId;
  }

  async function showTyping(member, conversationId) {
    const partnerId = await partnerIn(member, conversationId);
    realtime.tell([partnerId], 'typing', { conversationId, userId: member.id });
  }

  async function list(member, query) {
    const page = query.q
      ? search.page(query, queries.conversationSource(member))
      : queries.pageConversations(db, member, query);
    return mapPage(await page, presentConversation);
  }

  return {
    list,
    get: async (member, id) =>
      presentConversation(found(await queries.findConversation(db, member, id))),
    getWith: async (member, partnerId) =>
      presentConversation(found(await queries.findConversationWith(db, member, partnerId))),
    partnerIn,
    showTyping,
    openForPair: announcing(queries.openForPair),
    lockForPair: announcing(queries.lockForPair),
    announceForPair: announcing(queries.findAllOfPair),
    openForApplication: announcing(queries.openForApplication),
    lockForApplication: announcing(queries.lockForApplication),
    retitleForApplications: announcing(queries.retitleForApplications),
    revise: announcing(queries.revise),
    closeAllOf: announcing(queries.closeAllOf),
  };
}
