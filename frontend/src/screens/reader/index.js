export default [
  { name: 'Reader', path: 'resources/:id/preview', title: 'previews.title', area: 'Resources' },
];
