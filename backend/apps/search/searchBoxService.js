import { pageOf } from '@chalkbridge/rules/paging';
import { z } from 'zod';
import { onlyPage } from '../../platform/database/paging.js';

/** Domains declare `searchKinds`, each with the schema of its `card` and `page(member, query)`. */
export function createSearchBoxService({ declared }) {
  const kinds = () => Object.entries(declared('searchKinds'));

  const view = z.lazy(() =>
    z.object(
      Object.fromEntries(kinds().map(([name, { card }]) => [name, pageOf(card).optional()])),
    ),
  );

  async function find(member, { kind, ...query }) {
    const wanted = kinds().filter(([name]) => !kind || name === kind);
    const lists = wanted.map(async ([name, { page }]) => [
      name,
      query.q ? await page(member, query) : onlyPage([]),
    ]);
    return Object.fromEntries(await Promise.all(lists));
  }

  return { view, find };
}
