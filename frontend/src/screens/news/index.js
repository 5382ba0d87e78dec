export default [
  {
    name: 'News',
    path: 'news',
    title: 'news.title',
    railIcon: 'newspaper',
    load: () => import('./NewsScreen'),
  },
  {
    name: 'NewNewsItem',
    path: 'news/new',
    title: 'news.editor',
    load: () => import('./NewNewsItemScreen'),
  },
  {
    name: 'EventSubmissions',
    path: 'news/submissions',
    title: 'news.submissions',
    load: () => import('./EventSubmissionsScreen'),
  },
  {
    name: 'NewsItem',
    path: 'news/:id',
    title: 'news.title',
    load: () => import('./NewsItemScreen'),
  },
  {
    name: 'EditNewsItem',
    path: 'news/:id/edit',
    title: 'common.edit',
    load: () => import('./EditNewsItemScreen'),
  },
];
