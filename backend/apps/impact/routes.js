import { impactView } from '@chalkbridge/rules/impact';

export function impactRoutes(routes, impact) {
  routes.get(
    '/me/impact',
    {
      summary: 'My downloads, ratings and best answers, by month in my time zone',
      returns: impactView,
    },
    ({ member }) => impact.read(member),
  );
}
