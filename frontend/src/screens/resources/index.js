import { CAN_KEEP_FILES } from '../../channels/keptFiles';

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
    name: 'SavedResources',
    path: 'resources/saved',
    title: 'library.saved',
    load: () => import('./SavedResourcesScreen'),
  },
  {
    name: 'MyUploads',
    path: 'resources/mine',
    title: 'library.myUploads',
    load: () => import('./MyUploadsScreen'),
  },
  {
    name: 'MemberResources',
    path: 'people/:id/resources',
    title: 'library.sharedByMember',
    load: () => import('./MemberResourcesScreen'),
  },
  CAN_KEEP_FILES && {
    name: 'Downloads',
    path: 'downloads',
    title: 'downloads.title',
    load: () => import('./downloads/DownloadsScreen'),
  },
  {
    name: 'Resource',
    path: 'resources/:id',
    title: 'library.resource',
    load: () => import('./ResourceScreen'),
  },
  {
    name: 'EditResource',
    path: 'resources/:id/edit',
    title: 'library.edit',
    load: () => import('./EditResourceScreen'),
  },
  {
    name: 'ResourceComments',
    path: 'resources/:id/comments',
    title: 'comments.title',
    load: () => import('./comments/CommentsScreen'),
  },
  {
    name: 'Collections',
    path: 'collections',
    title: 'collections.title',
    load: () => import('./collections/CollectionsScreen'),
  },
  {
    name: 'Collection',
    path: 'collections/:id',
    title: 'collections.collection',
    load: () => import('./collections/CollectionScreen'),
  },
].filter(Boolean);
