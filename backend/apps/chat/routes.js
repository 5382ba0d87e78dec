import {
  conversationQuery,
  conversationView,
  messageId,
  messagesQuery,
  messageView,
} from '@chalkbridge/rules/chat';
import { byId } from '@chalkbridge/rules/fields';
import { unreadView } from '@chalkbridge/rules/notifications';
import { pageOf } from '@chalkbridge/rules/paging';
import { byUserId } from '@chalkbridge/rules/profiles';
import { z } from 'zod';

export function chatRoutes(routes, conversations, messages) {
  routes.get(
    '/conversations',
    {
      summary: 'My conversations, the latest first',
      query: conversationQuery,
      returns: pageOf(conversationView),
    },
    ({ member, query }) => conversations.list(member, query),
  );

  routes.get(
    '/conversations/unread',
    { summary: 'How many messages are unread, up to 100', returns: unreadView },
    ({ member }) => messages.countUnread(member),
  );

  routes.get(
    '/conversations/with/:userId',
    {
      summary: 'My conversation with a connection',
      params: byUserId,
      returns: conversationView,
    },
    ({ member, params }) => conversations.getWith(member, params.userId),
  );

  routes.get(
    '/conversations/:id',
    {
      summary: 'A conversation, with how far my messages are delivered and read',
      params: byId,
      returns: conversationView,
    },
    ({ member, params }) => conversations.get(member, params.id),
  );

  routes.get(
    '/conversations/:id/messages',
    {
      summary: 'Messages: the oldest first with `after`, and otherwise the newest first',
      params: byId,
      query: messagesQuery,
      returns: pageOf(messageView),
    },
    ({ member, params, query }) => messages.list(member, params.id, query),
  );

  routes.get(
    '/messages/:id',
    {
      summary: 'A message, with a new link to its attachment',
      params: z.object({ id: messageId }),
      returns: messageView,
    },
    ({ member, params }) => messages.get(member, params.id),
  );
}
