export default [
  {
    name: 'Welcome',
    path: 'welcome',
    title: 'entry.welcome',
    stage: 'signedOut',
    load: () => import('./WelcomeScreen'),
  },
];
