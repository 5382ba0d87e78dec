const deletion = { title: 'deletion.title' };

export default [
  { name: 'PrivacyNotice', path: 'privacy', title: 'privacy.notice', stage: 'any' },
  { name: 'DownloadData', path: 'settings/my-data', title: 'archive.title' },
  { ...deletion, name: 'DeleteAccount', path: 'settings/delete-account' },
  { ...deletion, name: 'DeleteNewAccount', path: 'onboarding/delete-account', stage: 'onboarding' },
];
