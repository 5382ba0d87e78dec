import { CAN_KEEP_FILES } from '../../channels/keptFiles';

export default [
  { name: 'Resources', path: 'resources', title: 'library.title', tabIcon: 'library' },
  { name: 'UploadResource', path: 'resources/new', title: 'library.share' },
  { name: 'SavedResources', path: 'resources/saved', title: 'library.saved' },
  { name: 'MyUploads', path: 'resources/mine', title: 'library.myUploads' },
  { name: 'MemberResources', path: 'people/:id/resources', title: 'library.sharedByMember' },
  CAN_KEEP_FILES && { name: 'Downloads', path: 'downloads', title: 'downloads.title' },
  { name: 'Resource', path: 'resources/:id', title: 'library.resource' },
  { name: 'EditResource', path: 'resources/:id/edit', title: 'library.edit' },
  { name: 'ResourceComments', path: 'resources/:id/comments', title: 'comments.title' },
  { name: 'Collections', path: 'collections', title: 'collections.title' },
  { name: 'Collection', path: 'collections/:id', title: 'collections.collection' },
].filter(Boolean);
