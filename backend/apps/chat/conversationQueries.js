import { fetchPage, ordering } from '../../platform/database/paging.js';
import { isoTime, sql } from '../../platform/database/sql.js';
import { notHidden, person, PERSON_KIND } from '../profiles/index.js';
import { ATTACHMENT, CARD, IS_LOCKED, shownTo, unreadBy } from './fragments.js';

const RECENT = ordering(
  'desc',
  ['c.active_at', 'activeAt', 'timestamptz'],
  ['c.id', 'id', 'bigint'],
);
const CHANGED = sql`id, array[first_id, second_id] as member_ids`;

// As a union, each half can use its own index.
const conversationsOf = (member) => sql`(
    select first_id as user_id, second_id as partner_id, * from conversations
    union all select second_id, first_id, * from conversations) c
  where c.user_id = ${member.id}`;

const columnsFor = (viewer) => sql`
  c.id, array[c.first_id, c.second_id] as member_ids, ${person('c.partner_id')} as partner,
  c.application_id, c.title, ${IS_LOCKED} as locked, c.last_seq, c.revision, c.active_at,
  (select count(*)::int from ${unreadBy(viewer.id)} and m.conversation_id = c.id) as unread_count,
  (select json_build_object(
      'senderId', m.sender_id::text, 'text', left(m.text, 140), 'attachment', ${ATTACHMENT},
      'card', ${CARD}, 'sentAt', ${isoTime('m.sent_at')})
    from messages m where m.conversation_id = c.id and ${shownTo(viewer)}
    order by m.seq desc limit 1) as last_message`;

const selectConversations = (viewer) =>
  sql`select ${columnsFor(viewer)} from ${conversationsOf(viewer)}`;

export const pageConversations = (db, viewer, query) =>
  fetchPage(db, RECENT, query, selectConversations(viewer));

// A match would give a hidden profile's name away.
export const conversationSource = (viewer) => ({
  kind: PERSON_KIND,
  idColumn: 'c.partner_id',
  select: sql`${selectConversations(viewer)} and ${notHidden('c.partner_id')}`,
  order: RECENT,
  fewRows: true,
  titleOnly: true,
});

const seqBeforeFirst = (condition) => sql`(
  select coalesce(min(m.seq) - 1, c.last_seq) from ${unreadBy(sql`c.partner_id`)}
    and m.conversation_id = c.id and ${condition})`;

const findOne = (db, viewer, condition) =>
  db.row(sql`
    select ${columnsFor(viewer)}, ${seqBeforeFirst(sql`true`)} as read_seq,
      ${seqBeforeFirst(sql`m.delivered_at is null`)} as delivered_seq
    from ${conversationsOf(viewer)} and ${condition}`);

export const findConversation = (db, viewer, id) => findOne(db, viewer, sql`c.id = ${id}`);

const isOfPair = (one, other) => sql`
  first_id = least(${one}::bigint, ${other}::bigint)
  and second_id = greatest(${one}::bigint, ${other}::bigint)`;

const isOfConnection = (one, other) => sql`application_id is null and ${isOfPair(one, other)}`;

export const conversationIdOf = (one, other) =>
  sql`(select id from conversations where ${isOfConnection(one, other)})`;

export const findAllOfPair = (db, one, other) =>
  db.rows(sql`select ${CHANGED} from conversations where ${isOfPair(one, other)}`);

export const findConversationWith = (db, viewer, partnerId) =>
  findOne(db, viewer, isOfConnection(viewer.id, partnerId));

export const findPartner = (db, member, id) =>
  db.row(sql`
    select c.partner_id, ${IS_LOCKED} as locked from ${conversationsOf(member)} and c.id = ${id}`);

const insertion = ([one, other], applicationId, title, activeAt = new Date()) => sql`
  insert into conversations (first_id, second_id, application_id, title, active_at)
  values (least(${one}::bigint, ${other}::bigint), greatest(${one}::bigint, ${other}::bigint),
    ${applicationId}, ${title}, ${activeAt})`;

export const openForPair = (db, ...memberIds) =>
  db.rows(sql`
    ${insertion(memberIds, null, null)}
    on conflict (first_id, second_id) where application_id is null do update set locked = false
    returning ${CHANGED}`);

// It is listed last until someone writes, or eighty applicants would bury an organisation's messages.
export const openForApplication = (db, { memberIds, applicationId, title }) =>
  db.rows(sql`${insertion(memberIds, applicationId, title, new Date(0))} returning ${CHANGED}`);

const change = (db, changes, condition) =>
  db.rows(sql`update conversations set ${changes} where ${condition} returning ${CHANGED}`);

export const lockForPair = (db, one, other) =>
  change(db, sql`locked = true`, isOfConnection(one, other));

export const lockForApplication = (db, applicationId) =>
  change(db, sql`locked = true`, sql`application_id = ${applicationId}`);

export const retitleForApplications = (db, applicationIds, title) =>
  change(db, sql`title = ${title}`, sql`application_id = any(${applicationIds})`);

export const revise = (db, id) => change(db, sql`revision = revision + 1`, sql`id = ${id}`);

export const closeAllOf = (db, userId) =>
  change(
    db,
    sql`locked = true, revision = revision + 1`,
    sql`first_id = ${userId} or second_id = ${userId}`,
  );
