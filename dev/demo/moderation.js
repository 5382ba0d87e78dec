import { replyInput } from '@chalkbridge/rules/forum';
import { reportInput } from '@chalkbridge/rules/moderation';

async function reportedReply({ services, members, threads }, bodyHtml, reasons) {
  const input = replyInput.parse({ bodyHtml });
  const reply = await services.forum.replies.add(members.tom, threads.largeClass.id, input);
  let report;
  for (const [name, reason] of Object.entries(reasons)) {
    const sent = reportInput.parse({ targetType: 'reply', targetId: reply.id, reason });
    report = await services.moderation.reports.send(members[name], sent);
  }
  return report;
}

export const moderationEvents = [
  {
    daysAgo: 50,
    happen: ({ services, members }) =>
      services.moderation.members.setVerified(members.moderator, members.centre.id, true),
  },
  {
    daysAgo: 0.06,
    async happen(demo) {
      const report = await reportedReply(
        demo,
        '<p>I have the whole coursebook scanned, answer key and all. Message me for a copy.</p>',
        { sarah: 'He means well, but this offers a scanned textbook.' },
      );
      await demo.services.moderation.reports.hide(demo.members.moderator, report.id, {});
    },
  },
  {
    daysAgo: 0.03,
    happen: (demo) =>
      reportedReply(demo, '<p>My nephew sells classroom microphones. Half price this week!</p>', {
        lan: 'Quảng cáo, không liên quan đến câu hỏi.',
        camille: 'An advertisement.',
      }),
  },
];
