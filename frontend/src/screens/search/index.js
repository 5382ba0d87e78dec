export default [{ name: 'Search', path: 'search', title: 'search.title' }];
