import { plainTextOf } from '../../platform/richText.js';
import { isSearchableReply } from './replyQueries.js';
import { ORDERS, selectThreads } from './threadQueries.js';

const KIND = 'thread';

const facetsOf = ({ language, level, topic, authorId }) => ({ language, level, topic, authorId });

export function createThreadSearch({ search }) {
  const index = (thread) =>
    search.index(KIND, thread.id, {
      title: thread.title,
      tags: thread.tags,
      contents: plainTextOf(thread.bodyHtml),
      facets: facetsOf(thread),
    });

  async function reindex(thread) {
    await index(thread);
    await search.setPartFacets(KIND, thread.id, facetsOf(thread));
  }

  const indexReply = (thread, replyId, text) =>
    search.indexPart(KIND, thread.id, replyId, { text, facets: facetsOf(thread) });

  const page = (viewer, query) =>
    search.page(query, {
      kind: KIND,
      idColumn: 't.id',
      select: selectThreads(viewer, query),
      facets: facetsOf(query),
      order: query.sort === 'active' ? ORDERS.active : query.sort,
      visiblePart: (replyId) => isSearchableReply(viewer, replyId),
      passages: true,
    });

  return { index, reindex, indexReply, page, forget: (id) => search.forget(KIND, id) };
}
