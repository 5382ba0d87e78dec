import { mapPage } from '../../platform/database/paging.js';
import { found } from '../../platform/refusal.js';
import { cleanRichText } from '../../platform/richText.js';
import { openThread, ownPost } from './guards.js';
import * as queries from './replyQueries.js';
import { canSeeThread, dropEmptiedThreads, lockThread } from './threadQueries.js';

export function createReplyService({ db, notifications }, { presentPost }, threadSearch) {
  async function list(member, threadId, query) {
    const page = await queries.pageReplies(db, member, threadId, query);
    if (page.items.length === 0) found(await canSeeThread(db, member, threadId));
    return mapPage(page, presentPost);
  }

  function add(member, threadId, input) {
    const { bodyHtml, text } = cleanRichText(input.bodyHtml);
    return db.transaction(async (tx) => {
      const thread = openThread(await lockThread(tx, member, threadId));
      const reply = await queries.insertReply(tx, { threadId, bodyHtml, authorId: member.id });
      await threadSearch.indexReply(thread, reply.id, text);
      await notifications.notify([thread.authorId], {
        type: 'reply',
        refId: threadId,
        sourceId: reply.id,
        actorId: member.id,
      });
      return presentPost(reply);
    });
  }

  function edit(member, replyId, input) {
    const { bodyHtml, text } = cleanRichText(input.bodyHtml);
    return db.transaction(async (tx) => {
      const { threadId } = ownPost(member, await queries.findReply(tx, member, replyId));
      const thread = found(await lockThread(tx, member, threadId));
      const reply = found(
        await queries.updateReply(tx, replyId, { bodyHtml, editedAt: new Date() }),
      );
      if (!thread.deleted) await threadSearch.indexReply(thread, replyId, text);
      return presentPost(reply);
    });
  }

  function remove(member, replyId) {
    return db.transaction(async (tx) => {
      const { threadId } = ownPost(member, await queries.findReply(tx, member, replyId));
      await lockThread(tx, member, threadId);
      await queries.deleteReply(tx, replyId);
      await dropEmptiedThreads(tx, [threadId]);
    });
  }

  const setHidden = (replyId, hidden) =>
    db.transaction(async (tx) => {
      await queries.lockThreadOfReply(tx, replyId);
      await queries.setReplyHidden(tx, replyId, hidden);
    });

  return { list, add, edit, remove, setHidden };
}
