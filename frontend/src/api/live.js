import { api } from '.';

const reactions = new Set();

/**
 * Calls `react(payload, store)` at each of these socket events, and gives a function that stops it.
 * Events are lost while the link is down, so `connect` is the moment to catch up.
 */
export function onLive(events, react) {
  const reaction = { events, react };
  reactions.add(reaction);
  return () => reactions.delete(reaction);
}

const renew = (tags) => (dispatch, getState) => {
  const invalidate = () => dispatch(api.util.invalidateTags(tags));
  // The cache ignores an invalidation of what is being fetched, though the answer may predate the event.
  for (const running of dispatch(api.util.getRunningQueriesThunk()))
    running.then(() => {
      const concerned = api.util.selectInvalidatedBy(getState(), tags);
      if (concerned.some((query) => query.queryCacheKey === running.queryCacheKey)) invalidate();
    });
  invalidate();
};

/** Fetches whatever provides `tags` again at each of these events, and whenever the link comes up. */
export const renewOn = (events, tags) =>
  onLive([...events, 'connect'], (_, { dispatch }) => dispatch(renew(tags)));

/** Fetches again whatever provides the tags that `tagsOf` gives for a new notification, if it gives any. */
export const renewOnNotification = (tagsOf) =>
  onLive(['notification:new'], (notification, { dispatch }) => {
    const tags = tagsOf(notification);
    if (tags) dispatch(renew(tags));
  });

export const deliverLiveEvents = (store, { chat }) =>
  chat.onAny((event, payload) => {
    for (const { events, react } of reactions) if (events.includes(event)) react(payload, store);
  });
