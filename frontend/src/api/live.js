import { api } from '.';

const reactions = new Set();
const renewedTags = new Set();

/**
 * Calls `react(payload, { dispatch })` at each of these socket events, and gives a function that stops it.
 * Events are lost while the link is down, so `connect` is the moment to catch up.
 */
export function onLive(events, react) {
  const reaction = { events, react };
  reactions.add(reaction);
  return () => reactions.delete(reaction);
}

/**
 * An answer that predates the link may have missed an event, and must be fetched again. So an
 * account's first requests for what events renew wait a moment for the link, and go only once.
 */
export function createLinkWait(chat) {
  let wait = {};
  return {
    async before(tags) {
      if (tags.some((tag) => renewedTags.has(tag.type ?? tag)))
        await (wait.ending ??= chat.untilTried().then(() => (wait.isOver = true)));
    },
    isOver: () => Boolean(wait.isOver),
    restart: () => (wait = {}),
  };
}

/** Fetches whatever provides `tags` again at each of these events, and after any that were missed. */
export function renewOn(events, tags) {
  const renewal = api.util.invalidateTags(tags);
  tags.forEach((tag) => renewedTags.add(tag));
  onLive(events, (_, { dispatch }) => dispatch(renewal));
  onLive(['connect'], (_, { dispatch, linkWait }) => linkWait.isOver() && dispatch(renewal));
}

/** Fetches again whatever provides the tags that `tagsOf` gives for a new notification, if it gives any. */
export const renewOnNotification = (tagsOf) =>
  onLive(['notification:new'], (notification, { dispatch }) => {
    const tags = tagsOf(notification);
    if (tags) dispatch(api.util.invalidateTags(tags));
  });

export const deliverLiveEvents = ({ dispatch }, { chat, linkWait }) =>
  chat.onAny((event, payload) => {
    for (const { events, react } of reactions)
      if (events.includes(event)) react(payload, { dispatch, linkWait });
  });
