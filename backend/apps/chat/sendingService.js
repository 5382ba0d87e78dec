import { gathered } from '../../platform/database/batching.js';
import { DEADLOCK, MEMBER_HAS_LEFT, UNIQUE_VIOLATION } from '../../platform/database/errors.js';
import { Refusal } from '../../platform/refusal.js';
import { findAnyMessage, findMessageAtLimit, insertMessages } from './messageQueries.js';

const ONE_DRAFT_AT_FAULT = [UNIQUE_VIOLATION, MEMBER_HAS_LEFT, DEADLOCK];
const TIME_TO_ANNOUNCE_MS = 2000;

const mayBeUnannounced = ({ deliveredAt, hidden, sentAt }) =>
  !deliveredAt && !hidden && Date.now() - Date.parse(sentAt) > TIME_TO_ANNOUNCE_MS;

function firstOfEach(field, drafts) {
  const firsts = new Map();
  for (const draft of drafts) if (!firsts.has(draft[field])) firsts.set(draft[field], draft);
  return [...firsts.values()];
}

export function createSendingService(context, { presentMessage }, conversations) {
  const { db, log, files, realtime, notifications } = context;

  async function refuse(member, conversationId) {
    await conversations.partnerIn(member, conversationId);
    const atLimit = await findMessageAtLimit(db, member.id);
    const waitMs = atLimit ? Date.parse(atLimit.sentAt) + 60_000 - Date.now() : 0;
    throw new Refusal('too_many_messages', {
      retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)),
    });
  }

  async function storeAlone(member, draft) {
    const insert = async () =>
      (await insertMessages(db, [draft]))[0] ?? refuse(member, draft.conversationId);
    if (!draft.attachmentKey) return insert();
    return db.transaction(async () => {
      await files.take(member, draft.attachmentKey, ['attachment', 'voice'], 'attachmentKey');
      return insert();
    });
  }

  /** A repeat is acknowledged whatever has changed since the message was stored. */
  async function answerRepeat(member, { uuid, conversationId }, error) {
    const mayBeRepeat = error instanceof Refusal || error.code === UNIQUE_VIOLATION;
    const stored = mayBeRepeat && (await findAnyMessage(db, uuid));
    if (!stored) throw error;
    if (stored.senderId !== member.id || stored.conversationId !== conversationId)
      throw new Refusal('message_id_taken');
    // The server that stored it may have stopped before it told anyone.
    if (!mayBeUnannounced(stored)) return presentMessage(stored);
    return (await announce([{ ...stored, startsBurst: true }]))[0];
  }

  const notify = (messages) =>
    notifications
      .notifyEach(
        'message',
        messages.map(({ recipientId, conversationId, senderId }) => ({
          userId: recipientId,
          refId: conversationId,
          actorId: senderId,
        })),
      )
      .catch((err) => log.error({ err }, 'a stored message made no notification'));

  async function announce(stored) {
    // First, or a quick reader would clear the notification before it exists.
    await notify(stored.filter(({ startsBurst }) => startsBurst));
    return stored.map((row) => {
      const message = presentMessage(row);
      realtime.tell([row.senderId, row.recipientId], 'message:new', message);
      return message;
    });
  }

  /** Messages that arrive together share a commit. Any that it leaves out is then tried alone. */
  const sendWithOthers = gathered(async (drafts) => {
    const apart = firstOfEach(
      'senderId',
      firstOfEach('conversationId', firstOfEach('uuid', drafts)),
    );
    const stored = await insertMessages(db, apart, { skipBusy: true }).catch((error) => {
      // Any other failure leaves it unknown whether they were stored.
      if (!ONE_DRAFT_AT_FAULT.includes(error.code)) throw error;
      return [];
    });
    const sent = await announce(stored);
    return new Map(apart.map((draft) => [draft, sent.find(({ id }) => id === draft.uuid)]));
  });

  async function sendAlone(member, draft) {
    let stored;
    try {
      stored = await storeAlone(member, draft);
    } catch (error) {
      return answerRepeat(member, draft, error);
    }
    return (await announce([stored]))[0];
  }

  async function send(member, { card, ...input }) {
    const draft = { ...input, senderId: member.id, cardKind: card?.kind, cardId: card?.id };
    const sent = draft.attachmentKey ? undefined : (await sendWithOthers(draft)).get(draft);
    return sent ?? sendAlone(member, draft);
  }

  return { send };
}
