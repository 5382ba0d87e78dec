import { isoTime, sql } from '../../platform/database/sql.js';
import { isVisible, withOwnPlace } from './workshopQueries.js';

export const cardKinds = {
  workshop: (viewer, ids) => sql`
    select w.id, w.title, w.host_id as author_id, w.hidden, json_build_object(
      'startsAt', ${isoTime('w.starts_at')},
      'cancelled', w.status = 'cancelled') as facts
    from ${withOwnPlace(viewer)} where w.id = any(${ids}) and ${isVisible(viewer)}`,
};
