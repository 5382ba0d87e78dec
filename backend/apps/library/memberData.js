import * as queries from './memberQueries.js';

export const memberData = ({ db }) => ({
  library: {
    async erase(userId) {
      await queries.lockResourcesTouchedBy(db, userId);
      await queries.withdrawRatings(db, userId);
      await queries.withdrawDownloads(db, userId);
      await queries.deleteBelongings(db, userId);
    },
    records: queries.recordsOf,
  },
});
