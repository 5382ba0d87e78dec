import { MESSAGES_A_MINUTE } from '@chalkbridge/rules/chat';
import { fetchPage, ordering } from '../../platform/database/paging.js';
import { empty, raw, sql, tableOf } from '../../platform/database/sql.js';
import { ATTACHMENT, CARD, IS_LOCKED, shownTo, unreadBy } from './fragments.js';

const BY_SEQ = ['m.seq', 'seq', 'integer'];
const OLDEST = ordering('asc', BY_SEQ);
const NEWEST = ordering('desc', BY_SEQ);

const MESSAGE = sql`
  m.id, m.conversation_id, m.seq, m.sender_id, m.recipient_id, m.text, m.attachment_key,
  ${ATTACHMENT} as attachment, ${CARD} as card, m.hidden, m.sent_at, m.delivered_at, m.read_at`;

const visibleMessages = (viewer) =>
  sql`messages m where ${viewer.id} in (m.sender_id, m.recipient_id) and ${shownTo(viewer)}`;

/** A row only when the sender has reached the limit, which lifts a minute after this message. */
const messageAtLimit = (senderId, now) => sql`
  select sent_at from messages
  where sender_id = ${senderId} and sent_at > ${now}::timestamptz - interval '1 minute'
  order by sent_at desc offset ${raw(String(MESSAGES_A_MINUTE - 1))} limit 1`;

export const findMessageAtLimit = (db, senderId) => db.row(messageAtLimit(senderId, new Date()));

const DRAFT_TYPES = {
  uuid: 'uuid',
  senderId: 'bigint',
  conversationId: 'bigint',
  text: 'text',
  attachmentKey: 'bigint',
  cardKind: 'text',
  cardId: 'bigint',
};

/**
 * Checks, numbers and stores in one statement, so a uuid that races its own repeat rolls the number
 * back too. No two drafts may share a sender or a conversation. Leaves out those that fail a check,
 * and with `skipBusy` those that would have to wait.
 */
export const insertMessages = (db, drafts, { now = new Date(), skipBusy } = {}) =>
  db.rows(sql`
    with allowed as (
      select draft.* from ${tableOf('draft', DRAFT_TYPES, drafts)}, lateral (
        select from conversations c
        where c.id = draft.conversation_id and draft.sender_id in (c.first_id, c.second_id)
          and not ${IS_LOCKED}
          and not exists (select from messages where id = draft.uuid offset 0)
          and not exists (${messageAtLimit(sql`draft.sender_id`, now)})
        for no key update of c ${skipBusy ? sql`skip locked` : empty}) held
    ), numbered as (
      update conversations c set last_seq = last_seq + 1, active_at = ${now}
      from allowed
      where c.id = allowed.conversation_id and c.id = any(array(select conversation_id from allowed))
      returning allowed.*, c.last_seq,
        case c.first_id when sender_id then c.second_id else c.first_id end as recipient_id)
    insert into messages as m
      (id, conversation_id, seq, sender_id, recipient_id, text, attachment_key, card_kind, card_id, sent_at)
    select uuid, conversation_id, last_seq, sender_id, recipient_id, text, attachment_key, card_kind,
      card_id, ${now}
    from numbered
    returning ${MESSAGE}, not exists (
      select from (select m.recipient_id, m.conversation_id) sent, ${unreadBy(sql`sent.recipient_id`)}
        and m.conversation_id = sent.conversation_id
        and m.sent_at > ${now}::timestamptz - interval '15 minutes') as starts_burst`);

export const findMessage = (db, viewer, id) =>
  db.row(sql`select ${MESSAGE} from ${visibleMessages(viewer)} and m.id = ${id}`);

export const findAnyMessage = (db, id) =>
  db.row(sql`select ${MESSAGE} from messages m where m.id = ${id}`);

export const pageMessages = (db, viewer, conversationId, { after, before, ...query }) =>
  fetchPage(
    db,
    after === undefined ? NEWEST : OLDEST,
    query,
    sql`
    select ${MESSAGE} from messages m
    where m.conversation_id = ${conversationId} and ${shownTo(viewer)} and exists (
        select from conversations where id = ${conversationId} and ${viewer.id} in (first_id, second_id))
      ${after === undefined ? empty : sql`and m.seq > ${after}`}
      ${before === undefined ? empty : sql`and m.seq < ${before}`}`,
  );

export const countUnread = (db, member) =>
  db.row(sql`
    select count(*)::int as unread_count from (select from ${unreadBy(member.id)} limit 100) unread`);

// A locked row is being marked or removed by another statement, and waiting for it could deadlock.
const markDelivered = (db, condition) =>
  db.rows(sql`
    with marked as (
      update messages set delivered_at = ${new Date()} where id = any(array(
        select id from messages where ${condition} and delivered_at is null and not hidden
        for no key update skip locked))
      returning conversation_id, sender_id, recipient_id, seq, delivered_at)
    select conversation_id, sender_id, recipient_id, max(seq) as seq, delivered_at
    from marked group by conversation_id, sender_id, recipient_id, delivered_at`);

export const markMessagesDelivered = (db, ids) => markDelivered(db, sql`id = any(${ids})`);

export const markAllDeliveredTo = (db, userIds) =>
  markDelivered(db, sql`recipient_id = any(${userIds}) and read_at is null`);

export const markRead = (db, reader, { conversationId, seq }, now) =>
  db.row(sql`
    with marked as (
      update messages set read_at = ${now}, delivered_at = coalesce(delivered_at, ${now})
      where id = any(array(
        select m.id from messages m
        where m.recipient_id = ${reader.id} and m.conversation_id = ${conversationId}
          and m.read_at is null ${seq === undefined ? empty : sql`and m.seq <= ${seq}`}
        order by m.seq for no key update))
      returning conversation_id, sender_id, recipient_id, seq, read_at)
    select conversation_id, sender_id, recipient_id, max(seq) as seq, read_at
    from marked group by conversation_id, sender_id, recipient_id, read_at`);

export const hasUnread = (db, userId, conversationId) =>
  db.row(sql`select from ${unreadBy(userId)} and m.conversation_id = ${conversationId} limit 1`);

export const setMessageHidden = (db, id, hidden) =>
  db.row(sql`update messages m set hidden = ${hidden} where m.id = ${id} returning ${MESSAGE}`);

export const deleteMessagesOf = (db, senderId) =>
  db.run(sql`delete from messages where sender_id = ${senderId}`);

export const selectReportedMessage = (id) => sql`
  select m.sender_id as author_id, m.hidden, m.text, m.attachment_key as file_key
  from messages m where m.id = ${id}`;
