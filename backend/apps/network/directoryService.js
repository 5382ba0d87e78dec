import { fetchPage, mapPage } from '../../platform/database/paging.js';
import { PERSON_KIND } from '../profiles/index.js';
import * as queries from './directoryQueries.js';
import { findSuggestions } from './suggestionQueries.js';

export function createDirectoryService({ db, search, profiles }, presenter) {
  const pageOrSearch = (query, order, select, source) =>
    query.q
      ? search.page(query, { kind: PERSON_KIND, idColumn: 'p.user_id', select, ...source })
      : fetchPage(db, order, query, select);

  async function findPeople(viewer, query) {
    const facets = { language: query.language, level: query.level, country: query.country };
    const select = queries.selectPeople(viewer, profiles.card(viewer), facets);
    const page = await pageOrSearch(query, queries.NEWEST_MEMBER, select, { facets });
    return mapPage(page, presenter.presentFound);
  }

  async function listConnections(viewer, query) {
    const select = queries.selectConnections(viewer, profiles.card(viewer), query);
    const page = await pageOrSearch(query, queries.NEWEST_CONNECTION, select, {
      order: queries.NEWEST_CONNECTION,
      fewRows: true,
    });
    return mapPage(page, presenter.presentConnection);
  }

  async function suggest(viewer) {
    const items = await findSuggestions(db, viewer, profiles.card(viewer));
    return mapPage({ items, nextCursor: null }, presenter.presentSuggestion);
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
