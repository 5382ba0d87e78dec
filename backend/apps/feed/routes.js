export function feedRoutes(routes, feed) {
  routes.get(
    '/feed',
    { summary: 'What is new in my languages', returns: feed.view },
    ({ member }) => feed.read(member),
  );
}
