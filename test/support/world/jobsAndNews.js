import { applyFor, postJob, uploadResume } from '../jobs.js';
import { hoursFromNow } from '../workshops.js';

const advertise = (school, name) =>
  postJob(school, {
    title: school.say(`${name}.title`),
    description: school.say(`${name}.description`),
    city: school.say(`${name}.city`),
  });

const apply = async (member, job, name) =>
  applyFor(member, job, {
    coverNote: member.say(`${name}.coverNote`),
    resumeKey: await member.store(`${name}.resume`, 'resume'),
  });

export async function addJobs({ owner, colleague, school, stranger, blocked, moderator }) {
  const job = await advertise(school, 'job');
  const application = await apply(owner, job, 'application');
  await school.patch(`/applications/${application.id}`, {
    status: 'shortlisted',
    note: school.say('application.note'),
  });
  for (const member of [stranger, blocked, moderator, school])
    member.resumeKey = await uploadResume(member);
  return {
    job: job.id,
    emptyJob: (await advertise(school, 'emptyJob')).id,
    application: application.id,
    jobConversation: application.conversationId,
    otherApplication: (await apply(colleague, job, 'otherApplication')).id,
    alert: (await owner.post('/job-alerts', { q: owner.say('alert.keywords') })).id,
  };
}

export async function addNews({ owner, colleague, school, moderator }) {
  async function write(author, name, kind = 'event') {
    const item = await author.post('/news', {
      kind,
      title: author.say(`${name}.title`),
      bodyHtml: author.compose(`${name}.body`),
      ...(kind === 'event' && {
        eventStart: hoursFromNow(96),
        location: author.say(`${name}.location`),
      }),
    });
    return item.id;
  }

  const event = await write(school, 'event');
  await moderator.post(`/news/${event}/publish`);
  for (const member of [owner, colleague]) await member.put(`/news/${event}/follow`);
  const declinedEvent = await write(school, 'declinedEvent');
  await moderator.post(`/news/${declinedEvent}/decline`, {
    reason: moderator.say('declinedEvent.reason'),
  });
  return {
    event,
    declinedEvent,
    submittedEvent: await write(school, 'submittedEvent'),
    article: await write(moderator, 'article', 'news'),
  };
}
