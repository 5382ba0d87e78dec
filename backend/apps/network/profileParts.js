import { relationView } from '@chalkbridge/rules/network';
import { z } from 'zod';
import { sql } from '../../platform/database/sql.js';
import { connectionCount, mutualCount } from './directoryQueries.js';
import { relation } from './pairQueries.js';
import { presentRelation } from './presenter.js';

export const profileParts = {
  relation: { view: relationView, column: relation, present: presentRelation, evenLimited: true },
  connectionCount: { view: z.number(), column: (viewer, member) => connectionCount(member) },
  mutualCount: {
    view: z.number(),
    column: (viewer, member) =>
      sql`case when ${member} = ${viewer.id} then 0 else ${mutualCount(viewer, member)} end`,
  },
};
