import { watch } from '../watch.js';

const MESSAGES_EACH = 30;
const MAX_CHARACTERS = 300_000;
const SAVE_AFTER_MS = 300;

const lastSentAt = ({ messages }) => messages.at(-1)?.sentAt ?? '';

/** The ends of the latest conversations, as many as fit. */
function chooseHistoriesToSave(histories) {
  const latestFirst = Object.values(histories)
    .filter(({ conversation }) => conversation)
    .sort((one, other) => lastSentAt(other).localeCompare(lastSentAt(one)));
  const saved = {};
  let room = MAX_CHARACTERS;
  for (const { error, messages, hasEarlier, ...history } of latestFirst) {
    const end = {
      ...history,
      messages: messages.slice(-MESSAGES_EACH),
      hasEarlier: hasEarlier || messages.length > MESSAGES_EACH,
    };
    room -= JSON.stringify(end).length;
    if (room < 0) break;
    saved[history.conversation.id] = end;
  }
  return saved;
}

export function keepHistoriesSaved(store, save) {
  let timer;
  function saveNow() {
    timer = undefined;
    save(chooseHistoriesToSave(store.getState().chat.histories)).catch(console.error);
  }

  const stop = watch(
    store,
    (state) => state.chat.histories,
    (histories) => {
      if (Object.keys(histories).length > 0) timer ??= setTimeout(saveNow, SAVE_AFTER_MS);
    },
  );
  return () => {
    stop();
    clearTimeout(timer);
  };
}
