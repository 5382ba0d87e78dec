import { findWorkshop, selectReportedWorkshop, updateWorkshop } from './workshopQueries.js';

export const contentKinds = ({ db }, seats) => ({
  workshop: {
    select: selectReportedWorkshop,
    isVisible: async (member, id) => (await findWorkshop(db, member, id))?.visible,
    async setHidden(id, hidden) {
      await updateWorkshop(db, id, { hidden });
      await seats.serveQueue(id);
    },
  },
});
