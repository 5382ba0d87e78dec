import { selectOnline } from './connection';
import { selectUser } from './session';
import { watch } from './watch';

export function keepChatOpen(store, { chat }) {
  const stop = watch(
    store,
    (state) => selectOnline(state) && selectUser(state)?.id,
    (userId) => {
      chat.close();
      if (userId) chat.open();
    },
  );
  return () => {
    stop();
    chat.close();
  };
}
