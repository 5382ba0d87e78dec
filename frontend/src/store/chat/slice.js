import { createSlice } from '@reduxjs/toolkit';

/**
 * What this device knows of a conversation. From its first message up to `syncedSeq` nothing is
 * missing. A number may still be unused, since messages get hidden and deleted.
 */
const NO_HISTORY = { messages: [], syncedSeq: 0, deliveredSeq: 0, readSeq: 0 };

const historyIn = (state, id) => (state.histories[id] ??= { ...NO_HISTORY });

function addMessages(history, added) {
  const bySeq = new Map([...history.messages, ...added].map((message) => [message.seq, message]));
  history.messages = [...bySeq.values()].sort((one, other) => one.seq - other.seq);
  while (bySeq.has(history.syncedSeq + 1)) history.syncedSeq += 1;
}

function raise(history, numbers) {
  for (const [name, seq] of Object.entries(numbers)) history[name] = Math.max(history[name], seq);
}

const slice = createSlice({
  name: 'chat',
  initialState: { histories: {}, outbox: [] },
  reducers: {
    historiesRestored(state, { payload }) {
      state.histories = { ...payload, ...state.histories };
    },
    historyOpened(state, { payload: id }) {
      historyIn(state, id);
    },
    /** With `hasEarlier` given, the items are the newest page and replace what came before. */
    caughtUp(state, { payload: { conversation, items, hasEarlier } }) {
      const { id, lastSeq, deliveredSeq, readSeq } = conversation;
      const history = historyIn(state, id);
      const syncedSeq = Math.max(lastSeq, ...items.map(({ seq }) => seq));
      if (hasEarlier !== undefined) {
        const messages = history.messages.filter(({ seq }) => seq > syncedSeq);
        Object.assign(history, { messages, hasEarlier });
      }
      Object.assign(history, { conversation, error: undefined });
      raise(history, { syncedSeq, deliveredSeq, readSeq });
      addMessages(history, items);
    },
    earlierLoaded(state, { payload: { id, before, revision, items, hasEarlier } }) {
      const history = historyIn(state, id);
      if (history.messages[0]?.seq !== before || history.conversation.revision !== revision) return;
      history.hasEarlier = hasEarlier;
      addMessages(history, items);
    },
    catchUpFailed(state, { payload: { id, error } }) {
      if (error.status === 404) delete state.histories[id];
      historyIn(state, id).error = error;
    },
    messageArrived(state, { payload: message }) {
      addMessages(historyIn(state, message.conversationId), [message]);
    },
    marksRose({ histories }, { payload: { conversationId, ...numbers } }) {
      if (histories[conversationId]) raise(histories[conversationId], numbers);
    },
    outboxChanged(state, { payload }) {
      state.outbox = payload;
    },
  },
});

export const chat = slice.reducer;
export const chatActions = slice.actions;

export const selectHistory = (state, id) => state.chat.histories[id] ?? NO_HISTORY;
export const selectOutbox = (state) => state.chat.outbox;
