import { matching, sql } from '../../../platform/database/sql.js';
import { shownName } from '../../profiles/index.js';

// Hiding a sham workshop also withdraws its certificates and hours.
const ATTENDED = sql`
  registrations r join workshops w on w.id = r.workshop_id and r.attended and not w.hidden`;

export const trainingMinutesOf = (member) =>
  sql`(select coalesce(sum(w.duration_min), 0)::int from ${ATTENDED} where r.user_id = ${member})`;

const findCertificate = (db, filters) =>
  db.row(sql`
    select r.certificate_code as code, ${shownName('holder')} as holder_name, u.locale, u.time_zone,
      w.title, w.starts_at, w.duration_min, ${shownName('host')} as host_name
    from ${ATTENDED}
    join users u on u.id = r.user_id
    join profiles holder on holder.user_id = r.user_id
    left join profiles host on host.user_id = w.host_id
    where ${matching(filters)}`);

export const findOwnCertificate = (db, userId, workshopId) =>
  findCertificate(db, { 'r.user_id': userId, 'r.workshop_id': workshopId });

export const findCertificateByCode = (db, code) =>
  findCertificate(db, { 'r.certificate_code': code });
