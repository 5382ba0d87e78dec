import { sql } from '../../platform/database/sql.js';
import { visibleTo } from '../visibility/index.js';
import { isOpen } from './jobQueries.js';

export const cardKinds = {
  job: (viewer, ids) => sql`
    select j.id, j.title, j.org_id as author_id, j.hidden, json_build_object(
      'language', j.language, 'deadline', j.deadline, 'closed', not ${isOpen()}) as facts
    from jobs j where j.id = any(${ids}) and ${visibleTo(viewer, 'j.org_id')}`,
};
