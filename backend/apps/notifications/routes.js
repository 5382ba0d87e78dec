import {
  markReadInput,
  notificationQuery,
  notificationView,
  unreadView,
} from '@chalkbridge/rules/notifications';
import { pageOf } from '@chalkbridge/rules/paging';

export function notificationRoutes(routes, notifications) {
  routes.get(
    '/notifications',
    {
      summary: 'My notifications, newest first',
      query: notificationQuery,
      returns: pageOf(notificationView),
    },
    ({ member, query }) => notifications.list(member, query),
  );

  routes.get(
    '/notifications/unread',
    { summary: 'How many are unread, up to 100', returns: unreadView },
    ({ member }) => notifications.countUnread(member),
  );

  routes.post(
    '/notifications/read',
    { summary: 'Mark some or all as read', body: markReadInput },
    ({ member, body }) => notifications.markRead(member, body.ids),
  );
}
