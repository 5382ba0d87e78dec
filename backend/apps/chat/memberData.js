import { recordsOf } from './memberQueries.js';
import { deleteMessagesOf } from './messageQueries.js';

export const memberData = ({ db }, conversations) => ({
  chat: {
    async erase(userId) {
      // Locking waits for any message on its way in, which the deletion then sees.
      await conversations.closeAllOf(userId);
      await deleteMessagesOf(db, userId);
    },
    records: recordsOf,
  },
});
