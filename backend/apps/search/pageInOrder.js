import { fetchPage, mapPage } from '../../platform/database/paging.js';
import * as queries from './queries.js';

const SAMPLED_PAGES = 3;
const FEW_MATCHES = 500;
// Testing a row fetches its terms, which costs about as much as sorting this many matches.
const TEST_COST = 3;
// Among random gaps this one is near the mean, and one long run of unused ids does not move it.
const USUAL_GAP_RANK = 0.6;

const idsOf = (things) => things.map(({ refId }) => refId);

/** Whether testing rows until a page is full should cost less than sorting every match. */
function isWorthTesting(things, { newestLead }, { limit }) {
  const gaps = things.slice(1).map(({ refId }, index) => things[index].refId - refId);
  gaps.sort((one, other) => one - other);
  const usualGap = gaps[Math.floor(gaps.length * USUAL_GAP_RANK)] ?? 1;
  const likelyMatches = things.at(-1).refId / usualGap;
  return likelyMatches > (newestLead ? FEW_MATCHES : TEST_COST * limit * usualGap);
}

/** Gives a `select` that holds the next page, and the `matches` that were met on the way. */
async function selectMatches(db, source, conditions, query) {
  const testingEach = () => ({ select: queries.selectTestingEach(source, conditions) });
  if (source.fewRows && !(await queries.hasManyRows(db, source))) return testingEach();

  const wanted = query.limit * SAMPLED_PAGES;
  const sample = await queries.firstThingsHit(db, source, conditions, wanted);
  const matches = sample.filter(({ place }) => place);
  const among = (things) => queries.selectAmong(source, idsOf(things));
  if (queries.countHits(sample) < wanted) return { select: among(matches), matches };

  if (isWorthTesting(sample, source, query)) {
    if (source.fewRows) return testingEach();
    const known = { ids: idsOf(matches), from: sample.at(-1).refId };
    const leading = await queries.leadingMatches(db, source, conditions, query, known);
    if (leading.length > query.limit)
      return { select: among(leading), matches: [...matches, ...leading] };
  }
  return { select: queries.selectEveryMatch(source, conditions), matches };
}

/** A page of matches in one of the domain's own orderings. */
export async function pageInOrder(db, source, conditions, query) {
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
