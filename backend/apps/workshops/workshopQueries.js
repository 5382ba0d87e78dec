import { fetchPage, ordering } from '../../platform/database/paging.js';
import { assignments, columnValues, join, raw, sql } from '../../platform/database/sql.js';
import { SECTION_SIZE } from '../feed/index.js';
import { person } from '../profiles/index.js';
import { isSuspendedNow, visibleTo } from '../visibility/index.js';

const BY_ID = ['w.id', 'id', 'bigint'];
const BY_START = ['w.starts_at', 'startsAt', 'timestamptz'];
// What is still to come, soonest first, and then the rest, latest first.
const AGENDA_RANK = sql`(case w.status when 'scheduled' then date_part('epoch', w.starts_at)
  else 1e11 - date_part('epoch', w.starts_at) end)`;

const SOONEST = ordering('asc', BY_START, BY_ID);
const ORDERS = {
  upcoming: SOONEST,
  past: ordering('desc', BY_START, BY_ID),
  mine: ordering('asc', [AGENDA_RANK.text, 'agendaRank', 'float8'], BY_ID),
};

export const involves = (userId) => sql`w.id = any(array(
  select id from workshops where host_id = ${userId}
  union all select workshop_id from registrations where user_id = ${userId}
  union all select workshop_id from waitlist where user_id = ${userId}))`;

const LISTS = {
  upcoming: () => sql`w.status = 'scheduled' and w.ends_at > ${new Date()}`,
  past: () =>
    sql`w.status <> 'cancelled' and w.starts_at < ${new Date()} and w.ends_at <= ${new Date()}`,
  mine: (viewer) => involves(viewer.id),
};

const CARD = sql`
  w.id, w.host_id, ${person('w.host_id')} as host, w.title, w.starts_at, w.ends_at, w.duration_min,
  w.capacity, w.registered_count, w.waiting_count, w.languages, w.status, w.hidden,
  seat.user_id is not null as registered, seat.attended is true as attended,
  case when place.id is not null then (
    select count(*)::int from waitlist ahead where ahead.workshop_id = w.id and ahead.id <= place.id)
  end as waitlist_position`;

// "offset 0" keeps the planner from reading every seat that the viewer ever took.
const ownRow = (table, viewer) => sql`lateral (
  select * from ${raw(table)} where workshop_id = w.id and user_id = ${viewer.id} offset 0)`;

export const withOwnPlace = (viewer) => sql`
  workshops w
  left join ${ownRow('registrations', viewer)} seat on true
  left join ${ownRow('waitlist', viewer)} place on true`;

// Blocking the host does not take away a place that the member already holds.
export const isVisible = (viewer) => sql`(${visibleTo(viewer, 'w.host_id')}
  or (not w.hidden and (seat.user_id is not null or place.id is not null)))`;

const isPaused = () => sql`(w.hidden or ${isSuspendedNow('w.host_id')})`;

const suits = (languages) => sql`(w.languages = '{}' or w.languages && ${languages})`;

function selectWorkshops(viewer, { when, language, hostId, from, to }) {
  const conditions = [
    isVisible(viewer),
    LISTS[when](viewer),
    language && suits([language]),
    hostId && sql`w.host_id = ${hostId}`,
    from && sql`w.ends_at > ${from}`,
    to && sql`w.starts_at < ${to}`,
    // A calendar shows only what the member will really go to.
    when === 'mine' && (from || to) && sql`w.status <> 'cancelled' and place.id is null`,
  ];
  return sql`
    select ${CARD}, ${AGENDA_RANK} as agenda_rank from ${withOwnPlace(viewer)}
    where ${join(conditions.filter(Boolean), ' and ')}`;
}

const orderFor = ({ when, from, to }) => (from || to ? SOONEST : ORDERS[when]);

export const pageWorkshops = (db, viewer, query) =>
  fetchPage(db, orderFor(query), query, selectWorkshops(viewer, query));

export const searchSource = (viewer, query) => ({
  kind: 'workshop',
  idColumn: 'w.id',
  select: selectWorkshops(viewer, query),
  ...((query.when === 'mine' || query.hostId) && { fewRows: true, order: orderFor(query) }),
});

export const soonestWorkshopsFor = (db, viewer) =>
  db.rows(sql`
    ${selectWorkshops(viewer, { when: 'upcoming' })}
      and ${suits(sql`(select languages from profiles where user_id = ${viewer.id})`)}
    order by ${SOONEST.clause} limit ${SECTION_SIZE}`);

const selectWhole = (viewer) => sql`
  select ${CARD}, w.description, w.join_url, w.revision, w.created_at, w.edited_at,
    ${isPaused()} as paused, ${isVisible(viewer)} as visible,
    case when w.host_id = ${viewer.id} then (
      select count(*)::int from registrations r where r.workshop_id = w.id and r.attended)
    end as attended_count
  from ${withOwnPlace(viewer)}`;

export const findWorkshop = (db, viewer, workshopId) =>
  db.row(sql`${selectWhole(viewer)} where w.id = ${workshopId}`);

/** Everything that changes a workshop, its seats or its queue takes this lock first. */
export const lockWorkshop = (db, workshopId) =>
  db.row(sql`
    select w.id, w.starts_at, w.ends_at, w.status, w.hidden, w.capacity, w.registered_count,
      w.waiting_count, ${isPaused()} as paused
    from workshops w where w.id = ${workshopId} for no key update`);

// The new row takes the table's name, so the usual select reads it.
export const insertWorkshop = (db, host, workshop) =>
  db.row(sql`
    with workshops as (
      insert into workshops ${columnValues({ ...workshop, hostId: host.id })} returning *)
    ${selectWhole(host)}`);

export const reviseWorkshop = (db, workshopId, changes) =>
  db.row(sql`
    update workshops set ${assignments({ ...changes, editedAt: new Date() })}, revision = revision + 1
    where id = ${workshopId} returning *`);

export const updateWorkshop = (db, workshopId, changes) =>
  db.run(sql`update workshops set ${assignments(changes)} where id = ${workshopId}`);

export const listOfLatestHosted = (viewer, host) => sql`(
  select case when w.ends_at > ${new Date()} then 'upcoming' else 'past' end from workshops w
  where w.host_id = ${host} and w.status <> 'cancelled' and ${visibleTo(viewer, 'w.host_id')}
  order by w.starts_at desc limit 1)`;

export const selectReportedWorkshop = (id) => sql`
  select w.host_id as author_id, w.hidden, w.title, w.description as text
  from workshops w where w.id = ${id}`;
