import { findCollection, selectReportedCollection, updateCollection } from './collectionQueries.js';
import { findComment, selectReportedComment, updateComment } from './commentQueries.js';
import { canSeeResource, selectReportedResource, setResourceHidden } from './queries.js';

export const contentKinds = ({ db, files }) => ({
  resource: {
    select: selectReportedResource,
    isVisible: (member, id) => canSeeResource(db, member, id),
    // The file comes first here as it does in a deletion, so the two cannot deadlock.
    async setHidden(id, hidden) {
      await files.setHidden(id, hidden);
      await setResourceHidden(db, id, hidden);
    },
  },
  comment: {
    select: selectReportedComment,
    isVisible: (member, id) => findComment(db, member, id),
    setHidden: (id, hidden) => updateComment(db, id, { hidden }),
  },
  collection: {
    select: selectReportedCollection,
    isVisible: (member, id) => findCollection(db, member, id),
    setHidden: (id, hidden) => updateCollection(db, id, { hidden }),
  },
});
