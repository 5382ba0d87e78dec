import { id } from '@chalkbridge/rules/fields';
import { z } from 'zod';
import { decodeCursor, encodeCursor, fetchPage } from '../../platform/database/paging.js';
import { nextHits, selectAmong, selectMatching } from './queries.js';

const POSITION = z.tuple([z.int32().min(1), id]);
const START = [1, null];
// So that a few hidden matches cost no second round.
const SPARE_HITS = 3;
const MAX_BATCH = 2000;

const positionOf = (hit) => [hit.tier, hit.id];
const countingHits = (hits) =>
  new Map(hits.filter((hit) => hit.counts).map((hit) => [hit.id, hit]));

/** Takes hits in growing batches until the domain's select has let a page of them through. */
export async function pageByTier(db, source, conditions, { cursor, limit }) {
  const matches = [];
  let position = cursor ? decodeCursor(POSITION, cursor) : START;
  let wanted = limit + 1 + SPARE_HITS;

  while (position && matches.length <= limit) {
    const hits = await nextHits(db, source, conditions, position, wanted);
    const counting = countingHits(hits);
    const rows = counting.size ? await db.rows(selectAmong(source, [...counting.keys()])) : [];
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

export function pageInOrder(db, source, conditions, query) {
  return fetchPage(db, source.order, query, selectMatching(source, conditions.anywhere));
}
