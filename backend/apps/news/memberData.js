import { deleteFollowsOf } from './followQueries.js';
import { recordsOf } from './memberQueries.js';

export const memberData = ({ db }, editor) => ({
  news: {
    async erase(userId) {
      await deleteFollowsOf(db, userId);
      await editor.removeAllOf(userId);
    },
    records: recordsOf,
  },
});
