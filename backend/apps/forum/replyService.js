import { mapPage } from '../../platform/database/paging.js';
import { found, ownedBy } from '../../platform/refusal.js';
import { openThread } from './guards.js';
import * as queries from './replyQueries.js';
import { canSeeThread, dropEmptiedThreads, lockThread } from './threadQueries.js';

export function createReplyService(context, { presenter, threadSearch, bodies }) {
  const { db, files, notifications } = context;

  async function list(member, threadId, query) {
    const page = await queries.pageReplies(db, member, threadId, query);
    if (page.items.length === 0) found(await canSeeThread(db, member, threadId));
    return mapPage(page, presenter.presentReply);
  }

  const read = async (member, replyId) =>
    presenter.presentReply(found(await queries.findReply(db, member, replyId)));

  /** A unique index keeps, for each member, only the first reason that they have not switched off. */
  async function tellOf(reply, membersByReason) {
    const about = { refId: reply.threadId, sourceId: reply.id, actorId: reply.authorId };
    for (const [type, userIds] of Object.entries(membersByReason))
      await notifications.notify(userIds, { type, ...about });
  }

  const add = (member, threadId, input) =>
    db.transaction(async (tx) => {
      const thread = openThread(await lockThread(tx, member, threadId));
      const body = await bodies.accept(member, input, { hidden: thread.hidden });
      const reply = await queries.insertReply(tx, member, { threadId, ...body.columns });
      await threadSearch.indexReply(thread, reply.id, body.text);
      await tellOf(reply, {
        mention: body.newlyMentioned,
        reply: [thread.authorId],
        followedReply: reply.followerIds,
      });
      return presenter.presentReply(reply);
    });

  async function lockOwn(member, replyId) {
    const thread = await queries.lockThreadOfReply(db, replyId);
    return {
      thread,
      stored: ownedBy(member, await queries.findStoredReply(db, member, replyId), 'authorId'),
    };
  }

  const edit = (member, replyId, input) =>
    db.transaction(async (tx) => {
      const { thread, stored } = await lockOwn(member, replyId);
      const hidden = stored.hidden || thread.hidden;
      const body = await bodies.accept(member, input, { stored, hidden });
      const changes = { ...body.columns, editedAt: new Date() };
      const reply = await queries.updateReply(tx, member, replyId, changes);
      if (!thread.deleted) await threadSearch.indexReply(thread, replyId, body.text);
      await tellOf(reply, { mention: body.newlyMentioned });
      return presenter.presentReply(reply);
    });

  const remove = (member, replyId) =>
    db.transaction(async (tx) => {
      const { thread, stored } = await lockOwn(member, replyId);
      await queries.deleteReply(tx, replyId);
      await files.remove([...stored.pictureKeys, stored.voiceKey]);
      if (thread.deleted) await dropEmptiedThreads(tx, [thread.id]);
    });

  const setHidden = (replyId, hidden) =>
    db.transaction(async (tx) => {
      const thread = found(await queries.lockThreadOfReply(tx, replyId));
      await queries.setReplyHidden(tx, replyId, hidden);
      await files.setHidden(await queries.findFilesOfReply(tx, replyId), hidden || thread.hidden);
    });

  return { list, read, add, edit, remove, setHidden };
}
