import { report, suspend } from '../moderation.js';

export async function addModeration(people, { things }) {
  const { owner, colleague, school, suspended, moderator } = people;
  const settled = await report(
    colleague,
    'thread',
    things.hiddenThread,
    colleague.say('settledReport.reason'),
  );
  await moderator.post(`/reports/${settled.id}/hide`, { reason: moderator.say('hiding.reason') });
  const dismissed = await report(
    owner,
    'thread',
    things.otherThread,
    owner.say('ownReport.reason'),
  );
  await moderator.post(`/reports/${dismissed.id}/dismiss`);
  await suspend(moderator, suspended, { reason: moderator.say('suspension.reason') });
  await moderator.put(`/verifications/${school.id}`);

  const comment = await owner.post(`/resources/${things.otherResource}/comments`, {
    text: owner.say('reportedComment.text'),
  });
  const open = await report(colleague, 'comment', comment.id, colleague.say('report.reason'));
  return { report: open.id };
}
