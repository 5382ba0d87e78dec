import { forgetReasonsAbout, forgetReporter, recordsOf } from './memberQueries.js';

export const memberData = ({ db }) => ({
  moderation: {
    async erase(userId) {
      await forgetReporter(db, userId);
      await forgetReasonsAbout(db, userId);
    },
    records: recordsOf,
  },
});
