import { findJob, selectReportedJob } from './jobQueries.js';

export const contentKinds = ({ db }, { setHidden }) => ({
  job: {
    select: selectReportedJob,
    isVisible: (member, id) => findJob(db, member, id),
    setHidden,
  },
});
