import { findStoredReply, selectReportedReply } from './replyQueries.js';
import { canSeeThread, selectReportedThread } from './threadQueries.js';

export const contentKinds = ({ db }, threads, replies) => ({
  thread: {
    select: selectReportedThread,
    isVisible: (member, id) => canSeeThread(db, member, id),
    setHidden: threads.setHidden,
  },
  reply: {
    select: selectReportedReply,
    isVisible: (member, id) => findStoredReply(db, member, id),
    setHidden: replies.setHidden,
  },
});
