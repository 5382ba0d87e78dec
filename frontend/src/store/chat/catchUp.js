import { oneAtATime } from '../../utils/oneAtATime.js';
import { chatActions, selectHistory } from './slice.js';

const PAGE = 50;
const RETRY_MS = 3000;

const pathOf = (id) => `/conversations/${encodeURIComponent(id)}`;

/** Fills each open conversation's history from the server, whatever events were missed. */
export function createCatchUp({ client, dispatch, getState, restoring }) {
  const followed = new Map();

  const fetchMessages = (id, params) =>
    client.request({ url: `${pathOf(id)}/messages`, params: { ...params, limit: PAGE } });

  async function fetchMissing(conversation) {
    const { id, lastSeq, revision } = conversation;
    const known = selectHistory(getState(), id);
    if (known.conversation?.revision !== revision || lastSeq - known.syncedSeq > PAGE) {
      const { items, nextCursor } = await fetchMessages(id);
      return { items, hasEarlier: nextCursor !== null };
    }
    return lastSeq > known.syncedSeq
      ? fetchMessages(id, { after: known.syncedSeq })
      : { items: [] };
  }

  async function update(id, follower) {
    clearTimeout(follower.retry);
    await restoring;
    if (follower.screens === 0) return;
    dispatch(chatActions.historyOpened(id));
    try {
      const conversation = await client.request({ url: pathOf(id) });
      dispatch(chatActions.caughtUp({ conversation, ...(await fetchMissing(conversation)) }));
    } catch (error) {
      dispatch(chatActions.catchUpFailed({ id, error }));
      if (!(error.status < 500)) follower.retry = setTimeout(follower.catchUp, RETRY_MS);
    }
  }

  /** Keeps a conversation up to date until the function that it gives is called. */
  function follow(id) {
    const follower = followed.get(id) ?? { screens: 0 };
    follower.catchUp ??= oneAtATime(() => update(id, follower));
    follower.screens += 1;
    followed.set(id, follower);
    follower.catchUp();
    return () => {
      follower.screens -= 1;
    };
  }

  async function loadEarlier(id) {
    const { messages, conversation } = selectHistory(getState(), id);
    const asked = { id, before: messages[0].seq, revision: conversation.revision };
    const { items, nextCursor } = await fetchMessages(id, { before: asked.before });
    dispatch(chatActions.earlierLoaded({ ...asked, items, hasEarlier: nextCursor !== null }));
  }

  return {
    follow,
    loadEarlier,
    catchUp: (id) => followed.get(id)?.catchUp(),
    catchUpOnAll: () => followed.forEach((follower) => follower.catchUp()),
  };
}
