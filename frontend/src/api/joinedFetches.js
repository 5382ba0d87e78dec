// RTK Query runs one request for each list, and lets any other join it. So a renewal that joins the
// next page's request renews nothing, and a page that joins a renewal never comes.

/** A middleware that makes such a request again, once the one that it joined is over. */
export const repeatJoinedFetches = (api) => (store) => {
  const directions = new Map();

  async function repeat({ endpointName, originalArgs, direction, refetchCachedPages }) {
    const running = store.dispatch(api.util.getRunningQueryThunk(endpointName, originalArgs));
    if (!running || (await running).error?.name === 'AbortError') return;
    const options = { subscribe: false, forceRefetch: true, direction, refetchCachedPages };
    store.dispatch(api.endpoints[endpointName].initiate(originalArgs, options));
  }

  return (next) => (action) => {
    const { arg, requestStatus, condition: wasSkipped } = action.meta ?? {};
    const key = arg?.queryCacheKey;
    if (key && requestStatus === 'pending') directions.set(key, arg.direction);
    if (key && wasSkipped && directions.get(key) !== arg.direction) repeat(arg);
    return next(action);
  };
};

/** Like `refetch().unwrap()`, but never gives the answer to a request that was already under way. */
export async function freshAnswer(refetch) {
  const asked = refetch();
  const hasJoined = (await asked).requestId !== asked.requestId;
  return (hasJoined ? asked.refetch() : asked).unwrap();
}
