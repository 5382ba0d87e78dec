import { findShownProfile, selectReportedProfile, updateProfile } from './queries.js';

export const contentKinds = ({ db, files }) => ({
  profile: {
    select: selectReportedProfile,
    isVisible: (member, userId) => findShownProfile(db, member, userId),
    async setHidden(userId, hidden) {
      const profile = await updateProfile(db, userId, { hidden });
      await files.setHidden(profile?.photoKey, hidden);
    },
  },
});
