import { id } from '@chalkbridge/rules/fields';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../platform/database/paging.js';
import * as queries from './queries.js';

const POSITION = z.tuple([z.int32().min(1), id]);
// So that a few hidden matches cost no second round.
const SPARE_SHARE = 0.1;
const MAX_BATCH = 2000;

const positionOf = ({ hitTier, hitId }) => [hitTier, hitId];

/** Takes hits in growing batches until the domain's select has let a page of them through. */
export async function pageByTier(db, source, conditions, { cursor, limit }) {
  const matches = [];
  let position = cursor ? decodeCursor(POSITION, cursor) : queries.START;
  let wanted = limit + 1 + Math.ceil(limit * SPARE_SHARE);

  while (position && matches.length <= limit) {
    const things = await queries.nextMatches(db, source, conditions, position, wanted);
    matches.push(...things.filter(({ id }) => id));
    position = queries.countHits(things) >= wanted && positionOf(things.at(-1));
    wanted = Math.min(wanted * 4, MAX_BATCH);
  }

  return {
    items: matches.slice(0, limit),
    nextCursor: matches.length > limit ? encodeCursor(positionOf(matches[limit - 1])) : null,
  };
}
