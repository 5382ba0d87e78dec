import { forgetChoices } from './choiceQueries.js';
import { recordsOf } from './memberQueries.js';

export const memberData = ({ db }, notifications) => ({
  notifications: {
    async erase(userId) {
      await notifications.withdrawAllOf(userId);
      await forgetChoices(db, userId);
    },
    records: recordsOf,
  },
});
