import { sql } from '../../platform/database/sql.js';
import { visibleTo } from '../visibility/index.js';
import { jobTitleFor, WITH_JOBS } from './applicationQueries.js';
import { LETTERS } from './letters.js';

const aboutJob = (viewer) => sql`
  select json_build_object('title', j.title) from jobs j
  where j.id = n.ref_id and ${visibleTo(viewer, 'j.org_id')}`;

const aboutApplication = (viewer) => sql`
  select json_build_object('title', ${jobTitleFor(viewer)}, 'status', n.detail)
  from ${WITH_JOBS} where a.id = n.ref_id`;

export const notificationKinds = {
  application: { toggle: 'applications', subject: aboutApplication, mail: LETTERS.application },
  applicationWithdrawn: { toggle: 'applications', subject: aboutApplication },
  applicationStatus: {
    toggle: 'applications',
    despiteBlocks: true,
    subject: aboutApplication,
    mail: LETTERS.decision,
  },
  employerLeft: { toggle: 'applications', despiteBlocks: true, subject: aboutApplication },
  jobClosed: { toggle: 'applications', subject: aboutJob },
  jobAlert: { toggle: 'jobAlerts', subject: aboutJob, mail: LETTERS.alert },
};
