import { sql } from '../../backend/platform/database/sql.js';
import { chatEvents } from './chat.js';
import { forumEvents } from './forum.js';
import { jobEvents } from './jobs.js';
import { libraryEvents } from './library.js';
import { memberEvents } from './members.js';
import { moderationEvents } from './moderation.js';
import { networkEvents } from './network.js';
import { newsEvents } from './news.js';
import { profileEvents } from './profiles.js';
import { reviewEvents } from './reviews.js';
import { replay } from './timeline.js';
import { workshopEvents } from './workshops.js';

/**
 * An area is a list of events, `{ daysAgo, happen(demo) }`. An event calls the server's own
 * `services` as one of the `members`, and may leave what it made in `demo` for later events.
 */
const AREAS = [
  memberEvents,
  profileEvents,
  networkEvents,
  chatEvents,
  forumEvents,
  libraryEvents,
  jobEvents,
  reviewEvents,
  workshopEvents,
  newsEvents,
  moderationEvents,
];

/** Fills a development database that has no accounts yet, wholly or not at all. Says if it did. */
export function addDemoData({ db, services }) {
  return db.transaction(async () => {
    const isUnused = await db.row(sql`
      select from installation where purpose = 'development' and not exists (select from users)`);
    if (!isUnused) return false;
    await replay(AREAS.flat(), { db, services, members: {}, threads: {}, resources: {} });
    // What happened weeks ago is not mailed now.
    await db.run(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where task_identifier = 'deliverMail'))`);
    return true;
  });
}
