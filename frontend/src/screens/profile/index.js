export default [
  { name: 'MyProfile', path: 'profile', title: 'profile.mine' },
  { name: 'EditProfile', path: 'profile/edit', title: 'profile.edit' },
  { name: 'EditExperience', path: 'profile/experience/:id?', title: 'profile.experiences.title' },
  {
    name: 'EditCertification',
    path: 'profile/certification/:id?',
    title: 'profile.certifications.one',
  },
  { name: 'MyQrCode', path: 'profile/qr', title: 'profile.qr.title' },
  { name: 'Profile', path: 'people/:id', title: 'profile.title' },
  { name: 'MemberThreads', path: 'people/:id/threads', title: 'profile.threads' },
];
