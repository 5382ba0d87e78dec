import { raw, sql } from '../../platform/database/sql.js';
import { IS_PUBLIC } from '../profiles/index.js';
import { findableBy, mutualCount } from './directoryQueries.js';
import { liveBetween } from './pairQueries.js';

// Candidates come from samples of these sizes, so the cost does not grow with anyone's circle.
const CIRCLE_SAMPLE = raw('20');
const LANGUAGE_SAMPLE = raw('200');
const CANDIDATES_PER_LANGUAGE = raw('12');
const SUGGESTIONS = raw('20');

const latestColleaguesOf = (member) => sql`(
  select other_id from colleagues where user_id = ${member}
  order by connection_id desc limit ${CIRCLE_SAMPLE})`;

const declined = (requester, addressee) => sql`exists (
  select from connections c
  where c.status = 'declined' and c.requester_id = ${requester} and c.addressee_id = ${addressee})`;

const isStranger = (viewer, member) => sql`
  (select c.id from connections c where ${liveBetween(viewer.id, member)}) is null
  and not (${declined(viewer.id, member)} or ${declined(member, viewer.id)}) is true`;

const newestTeachingAlike = (viewer, condition) => sql`
  select alike.user_id, 0 from me, unnest(me.languages) code, lateral (
    select user_id from (
      select l.user_id from profile_languages l where l.language = code and ${condition}
      order by l.user_id desc limit ${LANGUAGE_SAMPLE}) newest
    where ${isStranger(viewer, sql`newest.user_id`)} limit ${CANDIDATES_PER_LANGUAGE}) alike`;

/** A connections-only profile is chosen and ranked by its languages alone. */
export const findSuggestions = (db, viewer, card) =>
  db.rows(sql`
    with me as (
      select languages, levels, country from profiles where user_id = ${viewer.id}
    ), nearby as (
      select theirs.other_id as user_id, count(*) as paths
      from ${latestColleaguesOf(viewer.id)} mine, lateral ${latestColleaguesOf(sql`mine.other_id`)} theirs
      group by theirs.other_id order by paths desc, theirs.other_id desc
    ), candidates as (
      (select user_id, paths from (select * from nearby offset 0) closest
        where ${isStranger(viewer, sql`closest.user_id`)}
          and (select ${IS_PUBLIC} from profiles p where p.user_id = closest.user_id)
        limit ${SUGGESTIONS})
      union all ${newestTeachingAlike(viewer, sql`l.country = me.country`)}
      union all ${newestTeachingAlike(viewer, sql`true`)}
    ), best as (
      select p.*, 3 * (p.languages && me.languages)::int + case when ${IS_PUBLIC}
        then 2 * paths + (p.country = me.country)::int + (p.levels && me.levels)::int
        else 0 end as score
      from (select user_id, sum(paths) as paths from candidates group by user_id) distinct_candidates
      join profiles p using (user_id), me
      where ${findableBy(viewer)} order by score desc, user_id desc limit ${SUGGESTIONS})
    select ${card} as card,
      array(select code from unnest(p.languages) code where code = any(me.languages)) as shared_languages,
      case when ${IS_PUBLIC} then ${mutualCount(viewer, sql`p.user_id`)} end as mutual_count
    from best p, me order by score desc, p.user_id desc`);
