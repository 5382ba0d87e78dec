import { id } from '@chalkbridge/rules/fields';
import { z } from 'zod';
import { decodeCursor, encodeCursor, fetchPage, mapPage } from '../../platform/database/paging.js';
import * as queries from './queries.js';

const POSITION = z.tuple([z.int32().min(1), id]);
// So that a few hidden matches cost no second round.
const SPARE_SHARE = 0.1;
const MAX_BATCH = 2000;
const SAMPLED_PAGES = 3;
const FEW_MATCHES = 700;

const countHits = (things) => things.reduce((sum, { hits }) => sum + hits, 0);
const countingIds = (things) => things.flatMap(({ refId, counts }) => (counts ? refId : []));
const positionOf = ({ hitTier, hitId }) => [hitTier, hitId];

/** Takes hits in growing batches until the domain's select has let a page of them through. */
async function pageByTier(db, source, conditions, { cursor, limit }) {
  const matches = [];
  let position = cursor ? decodeCursor(POSITION, cursor) : queries.START;
  let wanted = limit + 1 + Math.ceil(limit * SPARE_SHARE);

  while (position && matches.length <= limit) {
    const things = await queries.nextMatches(db, source, conditions, position, wanted);
    matches.push(...things.filter(({ id }) => id));
    position = countHits(things) >= wanted && positionOf(things.at(-1));
    wanted = Math.min(wanted * 4, MAX_BATCH);
  }

  return {
    items: matches.slice(0, limit),
    nextCursor: matches.length > limit ? encodeCursor(positionOf(matches[limit - 1])) : null,
  };
}

/** A common word fills its page from the top of the order. Otherwise every match is sorted. */
async function pageInOrder(db, source, conditions, query) {
  const pageOf = (select) => fetchPage(db, source.order, query, select);
  const pageAmong = (ids) => pageOf(queries.selectAmong(source, ids));

  const wanted = query.limit * SAMPLED_PAGES;
  const sample = await queries.firstThingsHit(db, source, conditions, wanted);
  const ids = countingIds(sample);
  if (countHits(sample) < wanted) return pageAmong(ids);

  const [newest, from] = [sample[0].refId, sample.at(-1).refId];
  const likelyMatches = (countHits(sample) * newest) / (newest - from + 1);
  if (likelyMatches > FEW_MATCHES) {
    const leading = await queries.leadingMatches(db, source, conditions, query, { ids, from });
    if (leading.length > query.limit) return pageAmong(leading.map((row) => row.id));
  }
  return pageOf(queries.selectEveryMatch(source, conditions));
}

/** Each row is tested, unless the viewer has unusually many and the matches are few. */
async function pageRowByRow(db, source, conditions, query) {
  const pageOf = (select) => fetchPage(db, source.order, query, select);
  if (await queries.hasManyRows(db, source)) {
    const things = await queries.firstThingsHit(db, source, conditions, FEW_MATCHES);
    if (countHits(things) < FEW_MATCHES)
      return pageOf(queries.selectAmong(source, countingIds(things)));
  }
  return pageOf(queries.selectTestingEach(source, conditions));
}

const addingPieces = (pager) => async (db, source, conditions, query) => {
  const page = await pager(db, source, conditions, query);
  if (!source.passages || page.items.length === 0) return page;
  const ids = page.items.map(({ id }) => id);
  const pieces = await queries.matchingPieces(db, source, conditions, ids);
  return mapPage(page, (row) => ({ ...row, ...pieces.find(({ id }) => id === row.id) }));
};

/** Where the source wants passages, each row comes with the `piece` of its body that matched. */
export function pagerFor({ fewRows, order }) {
  if (fewRows) return addingPieces(pageRowByRow);
  return typeof order === 'object' ? addingPieces(pageInOrder) : pageByTier;
}
