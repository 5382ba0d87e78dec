import { searchQuery } from '@chalkbridge/rules/search';

export function searchRoutes(routes, searchBox) {
  routes.get(
    '/search',
    {
      summary: 'Search everything, or page through one kind',
      query: searchQuery,
      returns: searchBox.view,
    },
    ({ member, query }) => searchBox.find(member, query),
  );
}
