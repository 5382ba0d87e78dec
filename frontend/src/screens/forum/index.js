export default [
  {
    name: 'Forum',
    path: 'forum',
    title: 'forum.title',
    tabIcon: 'chatbubbles',
    load: () => import('./ForumScreen'),
  },
];
