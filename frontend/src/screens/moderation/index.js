export default [
  {
    name: 'Report',
    path: 'report/:targetType/:id',
    title: 'report.title',
    load: () => import('./ReportScreen'),
  },
  {
    name: 'Moderation',
    path: 'moderation',
    title: 'moderation.title',
    load: () => import('./ModerationScreen'),
  },
];
