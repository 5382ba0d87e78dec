import { isDeepStrictEqual } from 'node:util';
import { mapPage, onlyPage } from '../../platform/database/paging.js';
import { hasMarks, markedIds } from '../../platform/mentionMarks.js';
import { withNames } from './embeds.js';
import { isSearchableReply } from './replyQueries.js';
import { findMentioned, ORDERS, orderFor, selectThreads } from './threadQueries.js';

const KIND = 'thread';
const SIMILAR_THREADS = 3;

const facetsOf = ({ language, level, topic, authorId }) => ({ language, level, topic, authorId });

const sourceFor = (viewer, query) => ({
  kind: KIND,
  idColumn: 't.id',
  select: selectThreads(viewer, query),
  facets: facetsOf(query.show === 'mine' ? { ...query, authorId: viewer.id } : query),
});

function orderOf(query) {
  const order = orderFor(query);
  if (query.show === 'following') return { fewRows: true, order };
  if (query.sort !== 'active') return { order: query.sort };
  return order === ORDERS.newest ? { order: 'newest' } : { order, newestLead: true };
}

function namedPassage({ text, highlights }, people) {
  const moved = (offset) => withNames(text.slice(0, offset), people).length;
  return { text: withNames(text, people), highlights: highlights.map((span) => span.map(moved)) };
}

export function createThreadSearch({ db, search }) {
  const index = (thread, text) =>
    search.index(KIND, thread.id, {
      title: thread.title,
      tags: thread.tags,
      contents: text,
      facets: facetsOf(thread),
    });

  async function reindex(before, thread, text) {
    await index(thread, text);
    const facets = facetsOf(thread);
    if (!isDeepStrictEqual(facets, facetsOf(before)))
      await search.setFacets(KIND, thread.id, facets);
  }

  const indexReply = (thread, replyId, text) =>
    search.indexPart(KIND, thread.id, replyId, { text, facets: facetsOf(thread) });

  async function page(viewer, query) {
    const matches = await search.page(query, {
      ...sourceFor(viewer, query),
      ...orderOf(query),
      visiblePart: query.show !== 'unanswered' && ((replyId) => isSearchableReply(viewer, replyId)),
      passages: true,
    });
    // A passage may come from any reply, so only now is it known whom it mentions.
    const texts = matches.items.map(({ passage }) => passage?.text).join(' ');
    if (!hasMarks(texts)) return matches;
    const people = await findMentioned(db, viewer, markedIds(texts));
    return mapPage(matches, (thread) => ({
      ...thread,
      passage: thread.passage && namedPassage(thread.passage, people),
    }));
  }

  async function similar(viewer, title) {
    const source = { ...sourceFor(viewer, {}), resembling: true };
    const { items } = await search.page({ q: title, limit: SIMILAR_THREADS }, source);
    return onlyPage(items);
  }

  return { index, reindex, indexReply, page, similar, forget: (id) => search.forget(KIND, id) };
}
