export default [
  {
    name: 'Forum',
    path: 'forum',
    title: 'forum.title',
    tabIcon: 'chatbubbles',
    load: () => import('./ForumScreen'),
  },
  {
    name: 'NewThread',
    path: 'threads/new',
    title: 'forum.newThread',
    load: () => import('./NewThreadScreen'),
  },
  {
    name: 'Thread',
    path: 'threads/:id',
    title: 'forum.thread',
    load: () => import('./ThreadScreen'),
  },
  {
    name: 'EditThread',
    path: 'threads/:id/edit',
    title: 'forum.editThread',
    load: () => import('./EditThreadScreen'),
  },
];
