import { onlyPage } from '../../platform/database/paging.js';
import { documentRow, partRow } from './documents.js';
import { conditionsFor, readKeywords } from './keywords.js';
import { pageByTier } from './pageByTier.js';
import { pageInOrder } from './pageInOrder.js';
import { findPassage, trimPiece } from './passages.js';
import * as queries from './queries.js';
import { conditionsLike } from './resemblance.js';
import { facetTerms } from './terms.js';

const MERGE_EVERY_MS = 1000;

export function createSearchService({ db, scheduler }) {
  let mergeAt = 0;

  /** Every search reads the entries that are still pending, and merging many at once costs least. */
  async function planMerge() {
    if (Date.now() < mergeAt) return;
    mergeAt = Date.now() + MERGE_EVERY_MS;
    await scheduler.enqueue('mergeSearchEntries', {}, { runAt: new Date(mergeAt), inTurn: true });
  }

  async function save(row) {
    await queries.saveDocument(db, row);
    await planMerge();
  }

  /** Changes the facets of a thing and its parts, and leaves their words. */
  async function setFacets(kind, id, facets) {
    await queries.replaceFacets(db, kind, id, facetTerms(facets));
    await planMerge();
  }

  /**
   * One page of the rows of `source.select` that match `query.q`.
   * - `kind`, `idColumn`: what was indexed, and the column with its id, which rows give as `id`.
   * - `select`: ends inside its where clause, and alone decides what the viewer may see.
   * - `facets`: those of the select's filters that were indexed too, which keeps a rare one fast.
   * - `order`: `'relevance'` (the default), `'newest'`, or one of the domain's own orderings.
   * - `newestLead`: in its ordering, new rows mostly come first.
   * - `fewRows`: the select gives a small share of its kind, so each row is tested, in its ordering.
   * - `titleOnly`: with `fewRows`, nothing but the title is tested.
   * - `visiblePart(idColumn)`: the condition on which a part leads to its thing.
   * - `resembling`: a title need only share most of the words.
   * - `passages`: whether each row gets the `passage` that matched.
   */
  async function page(query, source) {
    const keywords = readKeywords(query.q);
    if (keywords.length === 0) return onlyPage([]);
    const conditions = (source.resembling ? conditionsLike : conditionsFor)(
      query.q,
      keywords,
      source,
    );
    const pager = typeof source.order === 'object' ? pageInOrder : pageByTier;
    const matches = await pager(db, source, conditions, query);
    if (source.passages)
      for (const row of matches.items)
        row.passage = row.piece ? findPassage(trimPiece(row), keywords) : null;
    return matches;
  }

  /** The set of those `texts` by which a search finds this one thing. */
  async function whichFind(kind, id, texts) {
    const searches = texts.flatMap((text) => {
      const keywords = readKeywords(text);
      if (keywords.length === 0) return [];
      return { text, condition: conditionsFor(text, keywords, { kind }).inThing };
    });
    const finding = searches.length > 0 ? await queries.whichFind(db, kind, id, searches) : [];
    return new Set(finding.map(({ text }) => text));
  }

  return {
    page,
    whichFind,
    index: (kind, id, document) => save(documentRow(kind, id, document)),
    /** For a `documentRow` that was made elsewhere, because its text is long. */
    indexRow: save,
    indexPart: (kind, id, partId, part) => save(partRow(kind, id, partId, part)),
    setFacets,
    forget: (kind, id) => queries.deleteDocuments(db, kind, id),
  };
}
