export default [
  {
    name: 'Home',
    path: '',
    title: 'home.title',
    tabIcon: 'home',
    load: () => import('./HomeScreen'),
  },
  { name: 'NotFound', path: '*', title: 'shell.notFound', stage: 'any' },
];
