export default [{ name: 'Notifications', path: 'notifications', title: 'notifications.title' }];
