import { fetchPage, ordering } from '../../platform/database/paging.js';
import { columnValues, matching, sql } from '../../platform/database/sql.js';
import { person } from '../profiles/index.js';

const FIRST_COME = ordering(
  'asc',
  ['r.created_at', 'createdAt', 'timestamptz'],
  ['r.user_id', 'userId', 'bigint'],
);

const userIds = async (db, statement) => (await db.rows(statement)).map((row) => row.userId);

export const addRegistration = (db, workshopId, userId) =>
  db.run(sql`
    with seated as (
      insert into registrations ${columnValues({ workshopId, userId, remindedUntil: new Date() })}),
    served as (delete from waitlist where ${matching({ workshopId, userId })} returning 1)
    update workshops set registered_count = registered_count + 1,
      waiting_count = waiting_count - (select count(*) from served)
    where id = ${workshopId}`);

export const removeRegistration = (db, workshopId, userId) =>
  db.run(sql`
    with gone as (delete from registrations where ${matching({ workshopId, userId })} returning 1)
    update workshops set registered_count = registered_count - (select count(*) from gone)
    where id = ${workshopId}`);

export const addToWaitlist = (db, workshopId, userId) =>
  db.run(sql`
    with queued as (insert into waitlist ${columnValues({ workshopId, userId })})
    update workshops set waiting_count = waiting_count + 1 where id = ${workshopId}`);

/** Without a `userId`, the whole queue goes. */
export const removeFromWaitlist = (db, workshopId, userId) =>
  db.run(sql`
    with gone as (delete from waitlist where ${matching({ workshopId, userId })} returning 1)
    update workshops set waiting_count = waiting_count - (select count(*) from gone)
    where id = ${workshopId}`);

export const seatFirstInLine = (db, workshopId, count) =>
  userIds(
    db,
    sql`
      with served as (
        delete from waitlist where id = any(array(
          select place.id from waitlist place join users u on u.id = place.user_id
          where place.workshop_id = ${workshopId} and u.status <> 'deleted'
          order by place.id limit ${count}))
        returning workshop_id, user_id),
      counted as (
        update workshops set registered_count = registered_count + (select count(*) from served),
          waiting_count = waiting_count - (select count(*) from served)
        where id = ${workshopId})
      insert into registrations (workshop_id, user_id, reminded_until)
      select workshop_id, user_id, ${new Date()} from served returning user_id`,
  );

export const findRegisteredAndWaiting = (db, workshopId) =>
  userIds(
    db,
    sql`
      select user_id from registrations where workshop_id = ${workshopId}
      union all select user_id from waitlist where workshop_id = ${workshopId}`,
  );

function setRemindedUntil(db, workshopId, moment, comparison) {
  return userIds(
    db,
    sql`
      with host as (
        update workshops set host_reminded_until = ${moment}
        where id = ${workshopId} and host_reminded_until ${comparison} ${moment} returning host_id),
      guests as (
        update registrations set reminded_until = ${moment}
        where workshop_id = ${workshopId} and reminded_until ${comparison} ${moment} returning user_id)
      select user_id from guests union all select host_id from host`,
  );
}

/** Gives those who were still owed the reminder of this moment. */
export const claimReminders = (db, workshopId, moment) =>
  setRemindedUntil(db, workshopId, moment, sql`<`);

/** After a change of time, everyone is owed the reminders that are still ahead, and no others. */
export const restartReminders = (db, workshopId) =>
  setRemindedUntil(db, workshopId, new Date(), sql`<>`);

export const pageRegistrations = (db, workshopId, query) =>
  fetchPage(
    db,
    FIRST_COME,
    query,
    sql`
      select r.workshop_id, r.user_id, ${person('r.user_id')} as person, r.attended, r.created_at
      from registrations r where r.workshop_id = ${workshopId}`,
  );

export const markAttendance = (db, workshopId, { everyone, attended, absent }) =>
  db.run(sql`
    update registrations set attended = user_id <> all(${absent})
    where workshop_id = ${workshopId} and (${everyone} or user_id = any(${[...attended, ...absent]}))`);

/** Gives those who had no certificate until now. */
export const issueCertificates = (db, workshopId) =>
  userIds(
    db,
    sql`
      update registrations set certificate_code = gen_random_uuid()
      where workshop_id = ${workshopId} and attended and certificate_code is null returning user_id`,
  );
