import { sql } from '../../platform/database/sql.js';

const tallyOf = (reaction) => (memberId) => sql`
  select slot as at, count from reaction_tallies
  where owner_id = ${memberId} and reaction = ${reaction}`;

export const impactMeasures = { downloads: tallyOf('downloads'), ratings: tallyOf('ratings') };
