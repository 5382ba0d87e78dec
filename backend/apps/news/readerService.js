import { mapPage } from '../../platform/database/paging.js';
import { found, Refusal } from '../../platform/refusal.js';
import { addFollow, deleteFollow, pageFollowed } from './followQueries.js';
import * as queries from './queries.js';

function publishedEvent(item) {
  if (found(item).kind !== 'event' || item.status !== 'published')
    throw new Refusal('not_an_event');
  return item;
}

/** What any member can do: read, follow, and take an event to their own calendar. */
export function createReaderService({ db, search }, { presentItem, presentCalendarEntry }) {
  async function list(member, query) {
    const page = query.q
      ? search.page(query, queries.searchSource(member, query))
      : queries.pagePublished(db, member, query);
    return mapPage(await page, presentItem);
  }

  async function setFollowing(member, itemId, following) {
    if (following) publishedEvent(await addFollow(db, member, itemId));
    else await deleteFollow(db, member.id, itemId);
    return { following };
  }

  return {
    list,
    listForHome: async (member) => (await queries.latestFor(db, member)).map(presentItem),
    read: async (member, itemId) => presentItem(found(await queries.findItem(db, member, itemId))),
    calendarEntry: async (member, itemId) =>
      presentCalendarEntry(publishedEvent(await queries.findItem(db, member, itemId))),
    setFollowing,
    listFollowed: async (member, query) =>
      mapPage(await pageFollowed(db, member, query), presentItem),
  };
}
