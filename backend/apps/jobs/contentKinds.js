import { findJob, selectForModerators } from './jobQueries.js';

export const contentKinds = ({ db }, { setHidden }) => ({
  job: {
    select: selectForModerators,
    isVisible: (member, id) => findJob(db, member, id),
    setHidden,
  },
});
