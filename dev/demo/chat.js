import { randomUUID } from 'node:crypto';
import { messageInput } from '@chalkbridge/rules/chat';
import { uploadClip } from './clips.js';
import { CONVERSATIONS } from './content/conversations.js';

const DAYS_BETWEEN_LINES = 0.005;

const enclosuresFor = async (demo, member, { clip, card: [kind, key] = [] } = {}) => ({
  attachmentKey: clip && (await uploadClip(demo.services, member, clip)),
  card: kind && { kind, id: demo[`${kind}s`][key].id },
});

export const chatEvents = CONVERSATIONS.flatMap(({ between, daysAgo, lines, unread = 0 }) =>
  lines.map(([name, text, enclosed], index) => ({
    daysAgo: daysAgo - index * DAYS_BETWEEN_LINES,
    async happen(demo) {
      const {
        services: { chat },
        members,
      } = demo;
      const reader = members[between.find((other) => other !== name)];
      const { id: conversationId } = await chat.getWith(members[name], reader.id);
      const message = messageInput.parse({
        uuid: randomUUID(),
        conversationId,
        text,
        ...(await enclosuresFor(demo, members[name], enclosed)),
      });
      await chat.messages.send(members[name], message);
      if (index < lines.length - unread) await chat.messages.markRead(reader, { conversationId });
    },
  })),
);
