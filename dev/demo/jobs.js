import { jobInput } from '@chalkbridge/rules/jobs';
import { APPLICATIONS, JOBS } from './content/jobs.js';
import { PEOPLE } from './content/people.js';
import { uploadDocument } from './library.js';

const DAY_MS = 86_400_000;
const IN_VIETNAM = { country: 'VN', payCurrency: 'VND', timeZone: 'Asia/Ho_Chi_Minh' };

const posts = Object.entries(JOBS).map(([key, { by, daysAgo, openDays, ...job }]) => ({
  daysAgo,
  async happen(demo) {
    const deadline = new Date(Date.now() + openDays * DAY_MS).toISOString().slice(0, 10);
    const input = jobInput.parse({ ...IN_VIETNAM, ...job, deadline });
    demo.jobs = {
      ...demo.jobs,
      [key]: await demo.services.jobs.posts.post(demo.members[by], input),
    };
  },
}));

const applications = APPLICATIONS.map(({ by, job, daysAgo, coverNote, ...review }) => ({
  daysAgo,
  async happen(demo) {
    const { apply, change } = demo.services.jobs.applications;
    const { displayName, bio } = PEOPLE[by];
    const { fileKey } = await uploadDocument(demo, {
      by,
      purpose: 'resume',
      title: 'Curriculum vitae',
      fileName: `CV ${displayName}.pdf`,
      sections: [{ heading: displayName, lines: [bio] }],
    });
    const { id } = await apply(demo.members[by], demo.jobs[job].id, {
      coverNote,
      resumeKey: fileKey,
    });
    await change(demo.members[JOBS[job].by], id, review);
  },
}));

const alert = {
  daysAgo: 8,
  happen: ({ services, members }) =>
    services.jobs.alerts.save(members.lan, { language: 'ja', remote: true }),
};

export const jobEvents = [...posts, ...applications, alert];
