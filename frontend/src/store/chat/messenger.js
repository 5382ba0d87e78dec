import { accountKey } from '../accountKey.js';
import { createCatchUp } from './catchUp.js';
import { openOutbox } from './outbox.js';
import { keepHistoriesSaved } from './savedHistories.js';
import { chatActions, selectHistory } from './slice.js';

/** One account's messages on this device: what waits to go out, and what has come in. */
export function openMessenger({ userId, store, chat, client, storage }) {
  const { getState } = store;
  let isClosed = false;
  // A late answer must not reach the state of the next account.
  const dispatch = (action) => isClosed || store.dispatch(action);

  const historiesKey = accountKey(userId, 'histories');
  const restoring = storage
    .read(historiesKey)
    .then((saved) => dispatch(chatActions.historiesRestored(saved)), console.error);
  const histories = createCatchUp({ client, dispatch, getState, restoring });

  function receive(message) {
    const { conversationId, seq } = message;
    dispatch(chatActions.messageArrived(message));
    if (seq > selectHistory(getState(), conversationId).syncedSeq)
      histories.catchUp(conversationId);
  }

  const raiseMark =
    (name) =>
    ({ conversationId, senderId, seq }) =>
      senderId === userId && dispatch(chatActions.marksRose({ conversationId, [name]: seq }));

  const outbox = openOutbox({
    storage,
    chat,
    prefix: accountKey(userId, 'outbox:'),
    onChange: (entries) => dispatch(chatActions.outboxChanged(entries)),
    onSent: receive,
  });

  const stops = [
    outbox.close,
    keepHistoriesSaved(store, (saved) => storage.write(historiesKey, saved)),
    chat.on('connect', histories.catchUpOnAll),
    chat.on('conversation:changed', ({ conversationId }) => histories.catchUp(conversationId)),
    chat.on('message:new', receive),
    chat.on('message:delivered', raiseMark('deliveredSeq')),
    chat.on('message:read', raiseMark('readSeq')),
  ];

  return {
    ...histories,
    ...outbox,
    close() {
      isClosed = true;
      stops.forEach((stop) => stop());
    },
  };
}
