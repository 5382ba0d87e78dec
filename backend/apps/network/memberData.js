import { deleteTiesOf, lockOutPairs, recordsOf } from './memberQueries.js';

export const memberData = ({ db, realtime }) => ({
  network: {
    async erase(userId) {
      await lockOutPairs(db, userId);
      const others = (await deleteTiesOf(db, userId)).map(({ otherId }) => otherId);
      realtime.tell(others, 'network:changed', {});
    },
    records: recordsOf,
  },
});
