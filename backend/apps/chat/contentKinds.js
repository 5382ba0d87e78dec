import { findMessage, selectReportedMessage, setMessageHidden } from './messageQueries.js';

export const contentKinds = ({ db, files }, conversations, messages) => ({
  message: {
    idType: 'uuid',
    select: selectReportedMessage,
    isVisible: (member, id) => findMessage(db, member, id),
    async setHidden(id, hidden) {
      const message = await setMessageHidden(db, id, hidden);
      if (!message) return;
      await files.setHidden(message.attachmentKey, hidden);
      await conversations.revise(message.conversationId);
      await messages.endBurstIfRead(message.recipientId, message.conversationId);
    },
  },
});
