import { mapPage, onlyPage } from '../../platform/database/paging.js';
import * as queries from './directoryQueries.js';
import { findSuggestions } from './suggestionQueries.js';

export function createDirectoryService({ db, search, profiles }, presenter) {
  async function findPeople(viewer, query) {
    const card = profiles.card(viewer);
    const page = query.q
      ? search.page(query, queries.peopleSource(viewer, card, query))
      : queries.pagePeople(db, viewer, card, query);
    return mapPage(await page, presenter.presentFound);
  }

  async function listConnections(viewer, query) {
    const card = profiles.card(viewer);
    const page = query.q
      ? search.page(query, queries.connectionSource(viewer, card, query))
      : queries.pageConnections(db, viewer, card, query);
    return mapPage(await page, presenter.presentConnection);
  }

  async function suggest(viewer) {
    const items = await findSuggestions(db, viewer, profiles.card(viewer));
    return mapPage(onlyPage(items), presenter.presentSuggestion);
  }

  return {
    findPeople,
    listConnections,
    suggest,
    summarise: (viewer) => queries.summarise(db, viewer),
    listBlocks: async (viewer, query) =>
      mapPage(await queries.pageBlocks(db, viewer, query), presenter.presentBlock),
  };
}
