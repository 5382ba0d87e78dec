import { randomUUID } from 'node:crypto';
import { configureStore } from '@reduxjs/toolkit';
import { createChatChannel } from '../../frontend/src/channels/chat.js';
import { openMessenger } from '../../frontend/src/store/chat/messenger.js';
import {
  chat as chatState,
  selectHistory,
  selectOutbox,
} from '../../frontend/src/store/chat/slice.js';
import { createApiClient } from './apiClient.js';
import { startCuttableLink } from './cuttableLink.js';
import { eventually } from './eventually.js';

export function createStorage() {
  const values = new Map();
  return {
    read: async (key) => values.get(key) && JSON.parse(values.get(key)),
    write: async (key, value) => values.set(key, JSON.stringify(value)),
    remove: async (key) => values.delete(key),
    keysUnder: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)).sort(),
    onChangeElsewhere: () => () => {},
  };
}

/** Loses what the server sends back while `losses` has a count left for it. */
const losing = (channel, losses, answers) => ({
  ...channel,
  async send(...event) {
    const answer = await channel.send(...event);
    answers.push(answer);
    if (losses.acknowledgements === 0) return answer;
    losses.acknowledgements -= 1;
    throw new Error('The acknowledgement was lost.');
  },
  on: (event, handler) =>
    channel.on(event, (payload) => {
      if (event === 'message:new' && losses.events > 0) losses.events -= 1;
      else handler(payload);
    }),
});

/** The app's own messenger and socket, with one conversation open, on a link that can fail. */
export async function startChatDevice(server, member, conversationId, storage = createStorage()) {
  const link = await startCuttableLink(server);
  const http = createApiClient(link.url, member.accessToken);
  const client = {
    request: ({ url, params }) => http.get(`${url}?${new URLSearchParams(params)}`),
  };
  const losses = { acknowledgements: 0, events: 0 };
  const answers = [];

  function launch() {
    const store = configureStore({ reducer: { chat: chatState }, middleware: () => [] });
    const channel = createChatChannel({
      serverUrl: link.url,
      accessToken: async () => member.accessToken,
      renewToken: member.signInAgain,
    });
    const chat = losing(channel, losses, answers);
    const messenger = openMessenger({ userId: member.id, store, chat, client, storage });
    chat.open();
    return { store, chat, messenger, leave: messenger.follow(conversationId) };
  }

  let app = launch();

  function quit() {
    app.leave();
    app.messenger.close();
    app.chat.close();
  }

  return {
    losses,
    answers,
    history: () => selectHistory(app.store.getState(), conversationId),
    outbox: () => selectOutbox(app.store.getState()),
    write: (text, more) =>
      app.messenger.queue({ uuid: randomUUID(), conversationId, text, ...more }),
    loadEarlier: () => app.messenger.loadEarlier(conversationId),
    disconnect: link.cut,
    reconnect() {
      link.mend();
      app.chat.close();
      app.chat.open();
      return eventually(app.chat.isOpen, 'the socket to open');
    },
    restart() {
      quit();
      app = launch();
    },
    stop() {
      quit();
      link.stop();
    },
  };
}
