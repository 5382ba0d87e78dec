import { pageOf } from '@chalkbridge/rules/paging';
import { searchQuery } from '@chalkbridge/rules/search';
import { z } from 'zod';

/** Domains declare `searchKinds`, each with the schema of its `card` and `page(member, query)`. */
export function searchRoutes({ routes, declared }) {
  const kinds = () => Object.entries(declared('searchKinds'));
  const listPerKind = z.lazy(() =>
    z.object(
      Object.fromEntries(kinds().map(([name, { card }]) => [name, pageOf(card).optional()])),
    ),
  );

  async function search(member, { kind, ...query }) {
    const wanted = kinds().filter(([name]) => !kind || name === kind);
    const lists = wanted.map(async ([name, { page }]) => [
      name,
      query.q ? await page(member, query) : { items: [], nextCursor: null },
    ]);
    return Object.fromEntries(await Promise.all(lists));
  }

  routes.get(
    '/search',
    {
      summary: 'Search everything, or page through one kind',
      query: searchQuery,
      returns: listPerKind,
    },
    ({ member, query }) => search(member, query),
  );
}
