import { Refusal } from '../../platform/refusal.js';
import { findAnyMessage, findMessageAtLimit, insertMessage } from './messageQueries.js';

const UNIQUE_VIOLATION = '23505';
const TIME_TO_ANNOUNCE_MS = 2000;

const mayBeUnannounced = ({ deliveredAt, hidden, sentAt }) =>
  !deliveredAt && !hidden && Date.now() - Date.parse(sentAt) > TIME_TO_ANNOUNCE_MS;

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

  function store(member, input) {
    const insert = async () =>
      (await insertMessage(db, member.id, input, new Date())) ??
      refuse(member, input.conversationId);
    if (!input.attachmentKey) return insert();
    return db.transaction(async () => {
      await files.take(member, input.attachmentKey, ['attachment', 'voice'], 'attachmentKey');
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
    return mayBeUnannounced(stored)
      ? announce({ ...stored, startsBurst: true })
      : presentMessage(stored);
  }

  const notify = ({ recipientId, conversationId, senderId }) =>
    notifications
      .notify([recipientId], { type: 'message', refId: conversationId, actorId: senderId })
      .catch((err) => log.error({ err }, 'a stored message made no notification'));

  async function announce(stored) {
    // First, or a quick reader would clear the notification before it exists.
    if (stored.startsBurst) await notify(stored);
    const message = presentMessage(stored);
    realtime.tell([stored.senderId, stored.recipientId], 'message:new', message);
    return message;
  }

  async function send(member, input) {
    let stored;
    try {
      stored = await store(member, input);
    } catch (error) {
      return answerRepeat(member, input, error);
    }
    return announce(stored);
  }

  return { send };
}
