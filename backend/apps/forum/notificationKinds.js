import { sql } from '../../platform/database/sql.js';
import { visibleReplies } from './replyQueries.js';
import { visibleThread } from './threadQueries.js';

const theReply = (viewer) => sql`
  select json_build_object('title', t.title, 'replyId', r.id::text)
  from ${visibleReplies(viewer)} and r.id = n.source_id`;

export const notificationKinds = {
  reply: { toggle: 'replies', subject: theReply },
  followedReply: { toggle: 'followedThreads', subject: theReply },
  mention: { toggle: 'mentions', subject: theReply },
  threadMention: {
    toggle: 'mentions',
    subject: (viewer) => sql`
      select json_build_object('title', t.title)
      from ${visibleThread(viewer, sql`n.ref_id`)} and not t.deleted`,
  },
  bestAnswer: {
    toggle: 'replies',
    subject: (viewer) => sql`
      select json_build_object('title', t.title, 'replyId', t.answer_id::text)
      from ${visibleThread(viewer, sql`n.ref_id`)} and t.answer_id = n.source_id and not t.deleted`,
  },
};
