import { relationView } from '@chalkbridge/rules/network';
import { z } from 'zod';
import { connectionCount, mutualCount } from './directoryQueries.js';
import { relation } from './pairQueries.js';
import { presentRelation } from './presenter.js';

export const profileParts = {
  relation: { view: relationView, column: relation, present: presentRelation, evenLimited: true },
  connectionCount: { view: z.number(), column: (viewer, member) => connectionCount(member) },
  mutualCount: { view: z.number(), column: mutualCount },
};
