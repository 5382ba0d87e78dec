import { asHours } from '@chalkbridge/rules/workshops';
import { z } from 'zod';
import { trainingMinutesOf } from './certificates/queries.js';
import { hostsWorkshops } from './workshopQueries.js';

export const profileParts = {
  trainingHours: {
    view: z.number(),
    column: (viewer, member) => trainingMinutesOf(member),
    present: asHours,
  },
  hostsWorkshops: { view: z.boolean(), column: hostsWorkshops },
};
