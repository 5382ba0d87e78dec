// Android cannot read back a stored value of over 2 MB, and a browser shares 5 MB with the drafts.
const MAX_CHARACTERS = 500_000;
const MAX_ANSWERS = 150;
const MAX_AGE_MS = 30 * 24 * 3600 * 1000;

const sizes = new WeakMap();

const firstPageOnly = (data) =>
  data.pages?.length > 1
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

function sizeOf(data) {
  if (!sizes.has(data)) sizes.set(data, JSON.stringify(firstPageOnly(data)).length);
  return sizes.get(data);
}

/** The server has said that this member may no longer see it. */
export const isWithdrawn = ({ error }) => [403, 404].includes(error?.status);

const isWorthSaving = (query) =>
  typeof query.data === 'object' &&
  !isWithdrawn(query) &&
  !query.originalArgs?.q &&
  Date.now() - query.fulfilledTimeStamp < MAX_AGE_MS;

/** The most recently fetched answers that fit, from the cache or saved `before`, shaped as the cache holds them. */
export function chooseListsToSave(queries, before = {}) {
  const answered = Object.entries(queries).filter(([, query]) => query.data || isWithdrawn(query));
  const newestFirst = Object.entries({ ...before, ...Object.fromEntries(answered) })
    .filter(([, query]) => isWorthSaving(query))
    .sort(([, one], [, other]) => other.fulfilledTimeStamp - one.fulfilledTimeStamp)
    .slice(0, MAX_ANSWERS);

  const saved = {};
  let room = MAX_CHARACTERS;
  for (const [key, { endpointName, originalArgs, fulfilledTimeStamp, data }] of newestFirst) {
    if (sizeOf(data) > room) continue;
    room -= sizeOf(data);
    saved[key] = {
      status: 'fulfilled',
      endpointName,
      originalArgs,
      fulfilledTimeStamp,
      data: firstPageOnly(data),
    };
  }
  return saved;
}
