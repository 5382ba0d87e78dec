import { raw, sql } from '../../platform/database/sql.js';

const onOwnResources = (table) => (memberId) => sql`
  select given.created_at as at from resources r join ${raw(table)} given on given.resource_id = r.id
  where r.owner_id = ${memberId} and not r.hidden`;

export const impactMeasures = {
  downloads: onOwnResources('downloads'),
  ratings: onOwnResources('ratings'),
};
