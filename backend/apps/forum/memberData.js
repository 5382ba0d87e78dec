import * as queries from './memberQueries.js';
import { deleteRepliesOf } from './replyQueries.js';
import { dropEmptiedThreads, emptyThreads } from './threadQueries.js';

export const memberData = ({ db }, threadSearch) => ({
  forum: {
    async erase(userId, { erasePosts }) {
      const threadIds = await queries.lockThreadsTouchedBy(db, userId);
      await queries.withdrawReactions(db, userId);
      if (!erasePosts) return queries.disownPosts(db, userId);

      await deleteRepliesOf(db, userId);
      for (const { id } of await emptyThreads(db, { authorId: userId }))
        await threadSearch.forget(id);
      return dropEmptiedThreads(db, threadIds);
    },
    records: queries.recordsOf,
  },
});
