// Android cannot read back a stored value of over 2 MB, and a browser shares 5 MB with the drafts.
const MAX_CHARACTERS = 500_000;

const sizes = new WeakMap();

const firstPageOnly = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

function sizeOf(data) {
  if (!sizes.has(data)) sizes.set(data, JSON.stringify(firstPageOnly(data)).length);
  return sizes.get(data);
}

/** The most recently fetched answers that fit, shaped as the API cache holds them. */
export function chooseListsToSave(queries) {
  const isWorthSaving = ([, query]) =>
    query.data && query.error?.status !== 404 && !query.originalArgs?.q;
  const newestFirst = Object.entries(queries)
    .filter(isWorthSaving)
    .sort(([, one], [, other]) => other.fulfilledTimeStamp - one.fulfilledTimeStamp);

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
