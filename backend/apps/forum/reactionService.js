import { found, ownedBy } from '../../platform/refusal.js';
import { openThread, othersPost } from './guards.js';
import * as queries from './reactionQueries.js';
import { lockThread } from './threadQueries.js';

export function createReactionService({ db, notifications }, threads) {
  const upvoteThread = (member, threadId, upvoted) =>
    db.transaction(async (tx) => {
      othersPost(member, openThread(await lockThread(tx, member, threadId)));
      const count = await queries.setThreadVote(tx, { threadId, userId: member.id }, upvoted);
      return { ...count, upvoted };
    });

  const upvoteReply = (member, replyId, upvoted) =>
    db.transaction(async (tx) => {
      othersPost(member, await queries.lockReply(tx, member, replyId));
      const count = await queries.setReplyVote(tx, { replyId, userId: member.id }, upvoted);
      return { ...count, upvoted };
    });

  const follow = (member, threadId, following) =>
    db.transaction(async (tx) => {
      openThread(await lockThread(tx, member, threadId));
      await queries.setFollow(tx, { threadId, userId: member.id }, following);
      return { following };
    });

  const chooseAnswer = (member, threadId, replyId) =>
    db.transaction(async (tx) => {
      ownedBy(member, await lockThread(tx, member, threadId), 'authorId');
      const reply = replyId && (await queries.lockReply(tx, member, replyId));
      if (replyId) found(reply?.threadId === threadId && !reply.hidden);
      await queries.setAnswer(tx, threadId, replyId);
      const about = { refId: threadId, sourceId: replyId, actorId: member.id };
      await notifications.notify([reply?.authorId], { type: 'bestAnswer', ...about });
      return threads.read(member, threadId);
    });

  return { upvoteThread, upvoteReply, follow, chooseAnswer };
}
