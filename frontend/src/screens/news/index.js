export default [
  { name: 'News', path: 'news', title: 'news.title', railIcon: 'newspaper' },
  { name: 'NewNewsItem', path: 'news/new', title: 'news.editor' },
  { name: 'EventSubmissions', path: 'news/submissions', title: 'news.submissions' },
  { name: 'NewsItem', path: 'news/:id', title: 'news.title' },
  { name: 'EditNewsItem', path: 'news/:id/edit', title: 'news.editor' },
];
