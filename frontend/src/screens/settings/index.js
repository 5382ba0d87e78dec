export default [
  {
    name: 'Settings',
    path: 'settings',
    title: 'settings.title',
    load: () => import('./SettingsScreen'),
  },
  {
    name: 'ConfirmAddress',
    path: 'settings/confirm-email',
    title: 'settings.confirmAddress',
    load: () => import('./ConfirmAddressScreen'),
  },
  {
    name: 'ChangeAddress',
    path: 'settings/email',
    title: 'settings.changeAddress',
    load: () => import('./ChangeAddressScreen'),
  },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    title: 'settings.changePassword',
    load: () => import('./ChangePasswordScreen'),
  },
];
