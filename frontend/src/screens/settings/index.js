export default [
  { name: 'Settings', path: 'settings', title: 'settings.title' },
  { name: 'ConfirmAddress', path: 'settings/confirm-email', title: 'settings.confirmAddress' },
  { name: 'ChangeAddress', path: 'settings/email', title: 'settings.changeAddress' },
  { name: 'ChangePassword', path: 'settings/password', title: 'settings.changePassword' },
];
