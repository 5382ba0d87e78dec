export default [
  {
    name: 'MyProfile',
    path: 'profile',
    title: 'profile.mine',
    load: () => import('./MyProfileScreen'),
  },
  {
    name: 'EditProfile',
    path: 'profile/edit',
    title: 'profile.edit',
    load: () => import('./EditProfileScreen'),
  },
  {
    name: 'EditExperience',
    path: 'profile/experience/:id?',
    title: 'profile.experiences.title',
    load: () => import('./ExperienceScreen'),
  },
  {
    name: 'EditCertification',
    path: 'profile/certification/:id?',
    title: 'profile.certifications.one',
    load: () => import('./CertificationScreen'),
  },
  {
    name: 'MyQrCode',
    path: 'profile/qr',
    title: 'profile.qr.title',
    load: () => import('./QrCodeScreen'),
  },
  {
    name: 'Profile',
    path: 'people/:id',
    title: 'profile.title',
    load: () => import('./ProfileScreen'),
  },
  {
    name: 'MemberThreads',
    path: 'people/:id/threads',
    title: 'profile.threads',
    load: () => import('./MemberThreadsScreen'),
  },
];
