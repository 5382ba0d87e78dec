import { useUnreadMessageCount } from '../../api/chat';

export default [
  {
    name: 'Messages',
    path: 'messages',
    title: 'chat.title',
    tabIcon: 'mail',
    useTabCount: useUnreadMessageCount,
    load: () => import('./MessagesScreen'),
  },
  {
    name: 'NewMessage',
    path: 'messages/new',
    title: 'chat.newMessage',
    load: () => import('./NewMessageScreen'),
  },
  {
    name: 'SendCard',
    path: 'send/:kind/:id',
    title: 'sharing.send',
    load: () => import('./NewMessageScreen'),
  },
  {
    name: 'Conversation',
    path: 'conversations/:id',
    title: 'chat.conversation',
    load: () => import('./ConversationScreen'),
  },
  {
    name: 'MessagePicture',
    path: 'messages/:id/picture',
    title: 'chat.picture',
    load: () => import('./PictureScreen'),
  },
];
