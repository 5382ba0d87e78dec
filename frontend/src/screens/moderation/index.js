export default [
  { name: 'Report', path: 'report/:targetType/:id', title: 'report.title' },
  { name: 'Moderation', path: 'moderation', title: 'moderation.title' },
];
