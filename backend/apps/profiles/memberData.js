import { deleteProfile, recordsOf } from './queries.js';

export const memberData = ({ db }) => ({
  profiles: { erase: (userId) => deleteProfile(db, userId), records: recordsOf },
});
