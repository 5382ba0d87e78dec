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
const idsOf = (things) => things.map(({ refId }) => refId);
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

/** The newest matches: whether they are `all` that there are, and else whether there seem to be `many`. */
async function sampleMatches(db, source, conditions, { limit }) {
  const wanted = limit * SAMPLED_PAGES;
  const things = await queries.firstThingsHit(db, source, conditions, wanted);
  const matches = things.filter(({ place }) => place);
  if (countHits(things) < wanted) return { matches, all: true };
  const [newest, from] = [things[0].refId, things.at(-1).refId];
  return { matches, from, many: (countHits(things) * newest) / (newest - from + 1) > FEW_MATCHES };
}

/**
 * Gives the `select` of a page in the domain's own order, and the `matches` that were met on the way.
 * A common word fills its page from the top of the order. Otherwise every match is sorted.
 */
async function selectMatches(db, source, conditions, query) {
  const testingEach = () => ({ select: queries.selectTestingEach(source, conditions) });
  if (source.fewRows && !(await queries.hasManyRows(db, source))) return testingEach();

  const { matches, from, all, many } = await sampleMatches(db, source, conditions, query);
  const ids = idsOf(matches);
  if (all) return { select: queries.selectAmong(source, ids), matches };
  if (many && source.fewRows) return testingEach();
  const leading = many
    ? await queries.leadingMatches(db, source, conditions, query, { ids, from })
    : [];
  return leading.length > query.limit
    ? { select: queries.selectAmong(source, idsOf(leading)), matches: [...matches, ...leading] }
    : { select: queries.selectEveryMatch(source, conditions), matches };
}

async function pageInOrder(db, source, conditions, query) {
  const { select, matches = [] } = await selectMatches(db, source, conditions, query);
  const page = await fetchPage(db, source.order, query, select);
  if (!source.passages || page.items.length === 0) return page;
  const things = page.items.map(({ id }) => ({
    id,
    partId: matches.find(({ refId }) => refId === id)?.partId ?? 0,
  }));
  const pieces = await queries.matchingPieces(db, source, conditions, things);
  return mapPage(page, (row) => ({ ...row, ...pieces.find(({ id }) => id === row.id) }));
}

/** Where the source wants passages, each row comes with the `piece` of its body that matched. */
export const pagerFor = ({ order }) => (typeof order === 'object' ? pageInOrder : pageByTier);
