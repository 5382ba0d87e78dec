import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { cleanRichText } from '../../platform/richText.js';
import { openThread, ownPost } from './guards.js';
import * as queries from './threadQueries.js';

export function createThreadService({ db }, { presentPost }, threadSearch) {
  async function list(member, query) {
    const page = query.q
      ? threadSearch.page(member, query)
      : queries.pageThreads(db, member, query);
    return mapPage(await page, presentPost);
  }

  const read = async (member, threadId) =>
    presentPost(found(await queries.findThread(db, member, threadId)));

  function start(member, input) {
    const { bodyHtml, excerpt } = cleanRichText(input.bodyHtml);
    return db.transaction(async (tx) => {
      const { id } = await queries.insertThread(tx, {
        ...input,
        bodyHtml,
        excerpt,
        authorId: member.id,
      });
      const thread = await read(member, id);
      await threadSearch.index(thread);
      return thread;
    });
  }

  function edit(member, threadId, changes) {
    const { bodyHtml, excerpt } = changes.bodyHtml ? cleanRichText(changes.bodyHtml) : {};
    return db.transaction(async (tx) => {
      ownPost(member, await queries.lockThread(tx, member, threadId));
      await queries.updateThread(tx, threadId, {
        ...changes,
        bodyHtml,
        excerpt,
        editedAt: new Date(),
      });
      const thread = await read(member, threadId);
      await threadSearch.reindex(thread);
      return thread;
    });
  }

  function remove(member, threadId) {
    return db.transaction(async (tx) => {
      ownPost(member, await queries.lockThread(tx, member, threadId));
      await queries.emptyThreads(tx, { id: threadId });
      await threadSearch.forget(threadId);
      await queries.dropEmptiedThreads(tx, [threadId]);
    });
  }

  function setUpvote(member, threadId, upvoted) {
    return db.transaction(async (tx) => {
      const thread = openThread(await queries.lockThread(tx, member, threadId));
      if (thread.authorId === member.id) throw new Refusal('own_post');
      const { upvotes } = await queries.setThreadVote(tx, threadId, member.id, upvoted);
      return { upvotes, upvoted };
    });
  }

  return { list, read, start, edit, remove, setUpvote };
}
