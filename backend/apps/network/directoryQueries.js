import { fetchPage, ordering } from '../../platform/database/paging.js';
import { empty, holds, join, matching, raw, sql } from '../../platform/database/sql.js';
import { IS_PUBLIC, notHidden, person, PERSON_KIND, profileShownTo } from '../profiles/index.js';
import { blockedEitherWay } from '../visibility/index.js';
import { relation } from './pairQueries.js';

const NEWEST_MEMBER = ordering('desc', ['p.user_id', 'id', 'bigint']);
const NEWEST_CONNECTION = ordering('desc', ['c.id', 'connectionId', 'bigint']);
const BY_BLOCKED = ordering('desc', ['b.blocked_id', 'id', 'bigint']);

export const findableBy = (viewer) =>
  sql`p.user_id <> ${viewer.id} and not p.hidden and not ${blockedEitherWay(viewer.id, sql`p.user_id`)}`;

function teachingIn({ language, country }) {
  if (language) {
    const filters = matching({ 'l.language': language, 'l.country': country });
    return sql`and exists (select from profile_languages l where l.user_id = p.user_id and ${filters})`;
  }
  return country ? sql`and ${IS_PUBLIC} and p.country = ${country}` : empty;
}

const selectPeople = (viewer, card, { level, ...place }) => sql`
  select p.user_id as id, ${card} as card, ${relation(viewer, sql`p.user_id`)} as relation
  from profiles p where ${findableBy(viewer)} ${teachingIn(place)}
    ${level ? sql`and ${IS_PUBLIC} and ${holds('p.levels', level)}` : empty}`;

export const pagePeople = (db, viewer, card, query) =>
  fetchPage(db, NEWEST_MEMBER, query, selectPeople(viewer, card, query));

const PEOPLE = { kind: PERSON_KIND, idColumn: 'p.user_id' };

export const peopleSource = (viewer, card, query) => ({
  ...PEOPLE,
  select: selectPeople(viewer, card, query),
  facets: { language: query.language, level: query.level, country: query.country },
});

const SIDES = {
  incoming: { own: 'addressee_id', other: 'requester_id' },
  outgoing: { own: 'requester_id', other: 'addressee_id' },
};

function connectionsOf(viewer, { status, direction }) {
  // Each side is in order on its own index, so a page merges them and reads no further.
  const sides = (direction ? [direction] : Object.keys(SIDES)).map(
    (side) => sql`(
      select *, ${raw(`'${side}' as direction, ${SIDES[side].other} as other_id`)} from connections
      where ${raw(SIDES[side].own)} = ${viewer.id}
        and ${status ? sql`status = ${status}` : sql`status <> 'declined'`} order by id desc)`,
  );
  return sql`(${join(sides, ' union all ')}) c
    join profiles p on p.user_id = c.other_id where ${profileShownTo(viewer)}`;
}

/** A row's `id` is the other member's, which is what the search index knows. */
const selectConnections = (viewer, card, query) => sql`
  select p.user_id as id, c.id as connection_id, c.requester_id, c.addressee_id, c.status,
    c.direction, c.created_at, c.declined_at, ${card} as card
  from ${connectionsOf(viewer, query)}`;

export const pageConnections = (db, viewer, card, query) =>
  fetchPage(db, NEWEST_CONNECTION, query, selectConnections(viewer, card, query));

export const connectionSource = (viewer, card, query) => ({
  ...PEOPLE,
  select: selectConnections(viewer, card, query),
  order: NEWEST_CONNECTION,
  fewRows: true,
});

/** The ids of a member's connections. */
const circleOf = (member) => sql`
  select other_id from colleagues where user_id = ${member} and ${notHidden('other_id')}`;

export const connectionCount = (member) =>
  sql`(select count(*)::int from (${circleOf(member)}) circle)`;

const SMALL_CIRCLE = raw('150');

/** A small circle is looked up in the other's. A large one is hashed once for the whole statement. */
export function mutualCount(viewer, member) {
  const [mine, theirs] = [circleOf(viewer.id), circleOf(member)];
  return sql`case when exists (${mine} offset ${SMALL_CIRCLE})
    then (select count(*) filter (where theirs.other_id in (${mine})) from (${theirs}) theirs)
    else (select count(*) from (${theirs}) theirs where theirs.other_id = any(array(${mine})))
    end::int`;
}

export const summarise = (db, viewer) =>
  db.row(sql`
    select ${connectionCount(viewer.id)} as connection_count, count(*)::int as incoming_count
    from (select from ${connectionsOf(viewer, { status: 'pending', direction: 'incoming' })} limit 100) waiting`);

export const pageBlocks = (db, viewer, query) =>
  fetchPage(
    db,
    BY_BLOCKED,
    query,
    sql`select b.blocked_id as id, ${person('b.blocked_id')} as person
      from blocks b where b.blocker_id = ${viewer.id}`,
  );
