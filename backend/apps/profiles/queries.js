import { assignments, columnValues, join, raw, sql } from '../../platform/database/sql.js';
import { profileShownTo } from './privacy.js';

// A hidden profile goes by its number, which reads the same in every language.
const numberOf = (alias) => `'#' || ${alias}.user_id`;

/** The name of the profile `alias` wherever it stands alone, such as in a mention. */
export const shownName = (alias) =>
  raw(`case when ${alias}.hidden then ${numberOf(alias)} else ${alias}.display_name end`);

const namedPerson = (alias) => `json_build_array(${alias}.user_id::text, ${alias}.display_name,
  case when not ${alias}.hidden then ${alias}.photo_key::text end)`;

const shownPerson = (alias) => `case when ${alias}.hidden
  then json_build_array(${alias}.user_id::text, ${numberOf(alias)}, null, true)
  else ${namedPerson(alias)} end`;

const personColumn = (personOf) => (memberColumn) =>
  sql`(select ${raw(personOf('person'))} from profiles person where person.user_id = ${raw(memberColumn)})`;

/** A column for any select, which `presentPerson` reads. It is null for a deleted member. */
export const person = personColumn(shownPerson);

/** The same for moderators' own lists, where a hidden profile keeps its name. */
export const personForModerators = personColumn(namedPerson);

/** The profile `p` as `presentCard` reads it. Private fields leave the database only `inFull`. */
export const card = (inFull) => sql`json_build_array(${raw(shownPerson('p'))}, p.languages,
  case when ${inFull} then json_build_array(p.account_type, p.country, p.levels, p.expertise, p.verified) end)`;

export const cardOf = (inFull, memberColumn) =>
  sql`(select ${card(inFull)} from profiles p where p.user_id = ${raw(memberColumn)})`;

export const findProfile = (db, userId) =>
  db.row(sql`select * from profiles where user_id = ${userId}`);

export const lockProfile = (db, userId) =>
  db.row(sql`select * from profiles where user_id = ${userId} for no key update`);

export function findProfileFor(db, viewer, userId, { inFull, parts }) {
  const columns = parts.map(({ column, evenLimited }, at) => {
    const value = column(viewer, sql`shown.user_id`);
    const allowed = evenLimited ? value : sql`case when shown.in_full then ${value} end`;
    return sql`${allowed} as ${raw(`part${at}`)}`;
  });
  return db.row(sql`
    with shown as materialized (
      select p.*, ${inFull} as in_full from profiles p
      where p.user_id = ${userId} and ${profileShownTo(viewer)})
    select shown.*, ${join(columns)} from shown`);
}

export const insertProfile = (db, profile) =>
  db.run(sql`insert into profiles ${columnValues(profile)} on conflict do nothing`);

export const updateProfile = (db, userId, changes) =>
  db.row(sql`update profiles set ${assignments(changes)} where user_id = ${userId} returning *`);

export const deleteProfile = (db, userId) =>
  db.run(sql`delete from profiles where user_id = ${userId}`);

export const findShownProfile = (db, viewer, userId) =>
  db.row(sql`select from profiles p where p.user_id = ${userId} and ${profileShownTo(viewer)}`);

export const isShownInFull = (db, userId, inFull) =>
  db.row(sql`select from profiles p where p.user_id = ${userId} and ${inFull}`);

export const selectReportedProfile = (userId) => sql`
  select p.user_id as author_id, p.hidden, p.display_name as title, p.photo_key as file_key,
    array_to_string(array[p.bio, p.study_programme] || p.expertise
      || array(select position || ', ' || institution from experiences where user_id = p.user_id)
      || array(select name || ', ' || issuer from certifications where user_id = p.user_id),
      chr(10)) as text
  from profiles p where p.user_id = ${userId}`;

export const recordsOf = (userId) => [
  {
    name: 'profile',
    select: sql`select * from profiles where user_id = ${userId}`,
    key: ['user_id'],
  },
  { name: 'experiences', select: sql`select * from experiences where user_id = ${userId}` },
  { name: 'certifications', select: sql`select * from certifications where user_id = ${userId}` },
];
