import { mapPage } from '../../platform/database/paging.js';
import { found, ownedBy } from '../../platform/refusal.js';
import { creditAnswer } from './reactionQueries.js';
import * as queries from './threadQueries.js';

export function createThreadService(context, { presenter, threadSearch, bodies }) {
  const { db, files, notifications, profiles } = context;

  async function list(member, query) {
    const page = query.q
      ? threadSearch.page(member, query)
      : queries.pageThreads(db, member, query);
    return mapPage(await page, presenter.presentCard);
  }

  const listForHome = async (member) =>
    (await queries.newestThreadsFor(db, member)).map(presenter.presentCard);

  const listSimilar = async (member, { title }) =>
    mapPage(await threadSearch.similar(member, title), presenter.presentCard);

  const read = async (member, threadId) =>
    presenter.presentThread(found(await queries.findThread(db, member, threadId)));

  const tellMentioned = (member, thread, userIds) =>
    notifications.notify(userIds, { type: 'threadMention', refId: thread.id, actorId: member.id });

  const start = (member, input) =>
    db.transaction(async (tx) => {
      const { columns, text, excerpt, newlyMentioned } = await bodies.accept(member, input);
      const thread = await queries.insertThread(tx, member, { ...input, ...columns, excerpt });
      await threadSearch.index(thread, text);
      await tellMentioned(member, thread, newlyMentioned);
      return presenter.presentThread(thread);
    });

  const edit = (member, threadId, changes) =>
    db.transaction(async (tx) => {
      const stored = ownedBy(
        member,
        await queries.lockStoredThread(tx, member, threadId),
        'authorId',
      );
      const body = await bodies.accept(member, changes, { stored, hidden: stored.hidden });
      const thread = await queries.updateThread(tx, member, threadId, {
        ...changes,
        ...body.columns,
        excerpt: body.excerpt,
        editedAt: new Date(),
      });
      await threadSearch.reindex(stored, thread, body.text);
      await tellMentioned(member, thread, body.newlyMentioned);
      return presenter.presentThread(thread);
    });

  const remove = (member, threadId) =>
    db.transaction(async (tx) => {
      const stored = ownedBy(
        member,
        await queries.lockStoredThread(tx, member, threadId),
        'authorId',
      );
      await queries.emptyThreads(tx, { id: threadId });
      await files.remove([...stored.pictureKeys, stored.voiceKey]);
      await threadSearch.forget(threadId);
      await queries.dropEmptiedThreads(tx, [threadId]);
    });

  async function setHidden(threadId, hidden) {
    await queries.setThreadHidden(db, threadId, hidden);
    await creditAnswer(db, threadId);
    await files.setHidden(await queries.findFilesShownIn(db, threadId), hidden);
  }

  return {
    list: profiles.guardPortfolio('authorId', list),
    listForHome,
    listSimilar,
    read,
    start,
    edit,
    remove,
    setHidden,
  };
}
