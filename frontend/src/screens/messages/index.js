import { useUnreadMessageCount } from '../../api/chat';

export default [
  {
    name: 'Messages',
    path: 'messages',
    title: 'chat.title',
    tabIcon: 'mail',
    useTabCount: useUnreadMessageCount,
  },
  { name: 'NewMessage', path: 'messages/new', title: 'chat.newMessage' },
  { name: 'SendCard', path: 'send/:kind/:id', title: 'sharing.send' },
  { name: 'Conversation', path: 'conversations/:id', title: 'chat.conversation' },
  { name: 'MessagePicture', path: 'messages/:id/picture', title: 'chat.picture' },
];
