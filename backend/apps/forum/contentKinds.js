import { findReply, selectReportedReply } from './replyQueries.js';
import { canSeeThread, selectReportedThread, updateThread } from './threadQueries.js';

export const contentKinds = ({ db }, replies) => ({
  thread: {
    select: selectReportedThread,
    isVisible: (member, id) => canSeeThread(db, member, id),
    setHidden: (id, hidden) => updateThread(db, id, { hidden }),
  },
  reply: {
    select: selectReportedReply,
    isVisible: (member, id) => findReply(db, member, id),
    setHidden: replies.setHidden,
  },
});
