import { asHours } from '@chalkbridge/rules/workshops';
import { z } from 'zod';
import { trainingMinutesOf } from './certificates/queries.js';
import { listOfLatestHosted } from './workshopQueries.js';

export const profileParts = {
  trainingHours: {
    view: z.number(),
    column: (viewer, member) => trainingMinutesOf(member),
    present: asHours,
  },
  // Most members host nothing, and this spares their profiles a request.
  hostedWorkshops: { view: z.enum(['upcoming', 'past']).nullable(), column: listOfLatestHosted },
};
