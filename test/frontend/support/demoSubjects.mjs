import { sql } from '../../../backend/platform/database/sql.js';
import { addDemoData } from '../../../dev/demo/index.js';
import { loginOf } from '../../../dev/demo/members.js';
import { createApiClient } from '../../support/apiClient.js';
import { joinChat } from '../../support/chat.js';
import { upload } from '../../support/uploads.js';
import { makePicture } from '../../support/sampleFiles.js';

const { password } = loginOf();

async function sendPicture(server, { email, id }) {
  const { accessToken } = await server.guest.post('/auth/signin', { email, password });
  const sender = createApiClient(server.url, accessToken);
  const picture = { purpose: 'attachment', fileName: 'board.jpg', bytes: await makePicture() };
  const { fileKey } = await upload(sender, picture);
  const chat = await joinChat(server, sender, id);
  const message = await chat.say('', { attachmentKey: fileKey });
  chat.close();
  return { email, password, id: message.id };
}

/** Each preview takes a process of its own, so only the subject and the top of the list get theirs. */
async function preparePreviews({ db, finishPreviews }, subject) {
  await db.run(sql`
    select from graphile_worker.complete_jobs(array(
      select jobs.id from graphile_worker.jobs join resources on key = 'preview:' || resources.id
      where resources.id not in (${subject.id}, (select max(id) from resources))))`);
  await finishPreviews();
}

/** Adds the demo data. Gives, for each first part of an address, one `id` and its owner's login. */
export async function addDemoSubjects(server) {
  await addDemoData(server);
  await server.db.run(sql`update users set locale = 'en'`);
  const rows = await server.db.rows(sql`
    select distinct on (part) part, subject.id::text, email
    from (
      select 'people' as part, id, id as owner from users
      union all select 'moderation', id, id from users where role = 'moderator'
      union all select 'news', news_items.id, users.id from news_items, users where role = 'moderator'
      union all select 'threads', id, author_id from threads
      union all select 'resources', id, owner_id from resources
      union all select 'collections', id, owner_id from collections
      union all select 'conversations', conversation_id, sender_id from messages
      union all select 'workshops', id, host_id from workshops where starts_at > ${new Date()}
      union all select 'jobs', job_id, org_id from applications join jobs on jobs.id = job_id
      union all select 'applications', applications.id, org_id
        from applications join jobs on jobs.id = job_id
    ) subject join users on users.id = owner
    order by part, owner, subject.id`);
  const subjects = Object.fromEntries(rows.map(({ part, ...row }) => [part, { ...row, password }]));
  await preparePreviews(server, subjects.resources);
  return { ...subjects, messages: await sendPicture(server, subjects.conversations) };
}
