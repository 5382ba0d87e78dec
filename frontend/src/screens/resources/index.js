export default [
  {
    name: 'Resources',
    path: 'resources',
    title: 'library.title',
    tabIcon: 'library',
    load: () => import('./LibraryScreen'),
  },
  {
    name: 'UploadResource',
    path: 'resources/new',
    title: 'library.share',
    load: () => import('./UploadResourceScreen'),
  },
  {
    name: 'Resource',
    path: 'resources/:id',
    title: 'library.resource',
    load: () => import('./ResourceScreen'),
  },
];
