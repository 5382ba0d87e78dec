import { inConversation, messageInput, messageView, readInput } from '@chalkbridge/rules/chat';
import { z } from 'zod';

// Each event has a count of its own. The statement that stores a message keeps the message limit.
const floodLimit = () => ({ code: 'too_many_events', times: 1200, seconds: 60, perServer: true });

export function chatEvents(realtime, conversations, messages) {
  realtime.on(
    'message:send',
    { payload: messageInput, returns: z.object({ message: messageView }), rateLimit: floodLimit() },
    async ({ member, payload }) => ({ message: await messages.send(member, payload) }),
  );

  realtime.on(
    'message:read',
    { payload: readInput, rateLimit: floodLimit() },
    ({ member, payload }) => messages.markRead(member, payload),
  );

  realtime.on(
    'typing',
    { payload: inConversation, rateLimit: floodLimit() },
    ({ member, payload }) => conversations.showTyping(member, payload.conversationId),
  );

  realtime.onArrival('message:new', {
    matters: (message, memberId) => message.senderId !== memberId,
    react: (message) => messages.markDelivered(message.id),
  });

  realtime.onConnect(messages.markAllDeliveredTo);
}
