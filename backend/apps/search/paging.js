import { id } from '@chalkbridge/rules/fields';
import { z } from 'zod';
import { decodeCursor, encodeCursor, fetchPage } from '../../platform/database/paging.js';
import * as queries from './queries.js';

const POSITION = z.tuple([z.int32().min(1), id]);
// So that a few hidden matches cost no second round.
const SPARE_HITS = 3;
const MAX_BATCH = 2000;
const SAMPLED_PAGES = 3;
const FEW_MATCHES = 700;

const positionOf = (hit) => [hit.tier, hit.id];
const countingHits = (hits) =>
  new Map(hits.filter((hit) => hit.counts).map((hit) => [hit.id, hit]));

/** Takes hits in growing batches until the domain's select has let a page of them through. */
async function pageByTier(db, source, conditions, { cursor, limit }) {
  const matches = [];
  let position = cursor ? decodeCursor(POSITION, cursor) : queries.START;
  let wanted = limit + 1 + SPARE_HITS;

  while (position && matches.length <= limit) {
    const hits = await queries.nextHits(db, source, conditions, position, wanted);
    const counting = countingHits(hits);
    const rows = counting.size
      ? await db.rows(queries.selectAmong(source, [...counting.keys()]))
      : [];
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    for (const hit of counting.values())
      if (rowsById.has(hit.id)) matches.push({ hit, row: rowsById.get(hit.id) });
    position = hits.length >= wanted && positionOf(hits.at(-1));
    wanted = Math.min(wanted * 4, MAX_BATCH);
  }

  return {
    items: matches.slice(0, limit).map(({ row }) => row),
    nextCursor: matches.length > limit ? encodeCursor(positionOf(matches[limit - 1].hit)) : null,
  };
}

/** A common word fills its page from the top of the order. Otherwise every match is sorted. */
async function pageInOrder(db, source, conditions, query) {
  const pageOf = (select) => fetchPage(db, source.order, query, select);
  const pageAmong = (ids) => pageOf(queries.selectAmong(source, ids));

  const wanted = query.limit * SAMPLED_PAGES;
  const sample = await queries.nextHits(db, source, conditions, queries.START, wanted);
  const ids = [...countingHits(sample).keys()];
  if (sample.length < wanted) return pageAmong(ids);

  const [newest, from] = [sample[0].id, sample.at(-1).id];
  const likelyMatches = (sample.length * newest) / (newest - from + 1);
  if (likelyMatches > FEW_MATCHES) {
    const leading = await queries.leadingMatches(db, source, conditions, query, { ids, from });
    if (leading.length > query.limit) return pageAmong(leading.map((row) => row.id));
  }
  return pageOf(queries.selectEveryMatch(source, conditions));
}

const pageRowByRow = (db, source, conditions, query) =>
  fetchPage(db, source.order, query, queries.selectTestingEach(source, conditions));

export function pagerFor({ fewRows, order }) {
  if (fewRows) return pageRowByRow;
  return typeof order === 'object' ? pageInOrder : pageByTier;
}
