const deletion = { title: 'deletion.title', load: () => import('./DeleteAccountScreen') };

export default [
  {
    name: 'PrivacyNotice',
    path: 'privacy',
    title: 'privacy.notice',
    stage: 'any',
    load: () => import('./PrivacyNoticeScreen'),
  },
  {
    name: 'DownloadData',
    path: 'settings/my-data',
    title: 'archive.title',
    load: () => import('./DownloadDataScreen'),
  },
  { ...deletion, name: 'DeleteAccount', path: 'settings/delete-account' },
  { ...deletion, name: 'DeleteNewAccount', path: 'onboarding/delete-account', stage: 'onboarding' },
];
