import { randomUUID } from 'node:crypto';
import { messageInput } from '@chalkbridge/rules/chat';
import { CONVERSATIONS } from './content/conversations.js';

const DAYS_BETWEEN_LINES = 0.005;

export const chatEvents = CONVERSATIONS.flatMap(({ between, daysAgo, lines, unread = 0 }) =>
  lines.map(([name, text], index) => ({
    daysAgo: daysAgo - index * DAYS_BETWEEN_LINES,
    async happen({ services: { chat }, members }) {
      const reader = members[between.find((other) => other !== name)];
      const { id: conversationId } = await chat.getWith(members[name], reader.id);
      const message = messageInput.parse({ uuid: randomUUID(), conversationId, text });
      await chat.messages.send(members[name], message);
      if (index < lines.length - unread) await chat.messages.markRead(reader, { conversationId });
    },
  })),
);
