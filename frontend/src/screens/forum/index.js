export default [
  { name: 'Forum', path: 'forum', title: 'forum.title', tabIcon: 'chatbubbles' },
  { name: 'NewThread', path: 'threads/new', title: 'forum.newThread' },
  { name: 'Thread', path: 'threads/:id', title: 'forum.thread' },
  { name: 'EditThread', path: 'threads/:id/edit', title: 'forum.editThread' },
];
