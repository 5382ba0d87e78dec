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
];
