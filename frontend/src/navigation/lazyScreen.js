import { reloadAppAsync } from 'expo';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ErrorState from '../components/ui/ErrorState';
import Spinner from '../components/ui/Spinner';
import { probeServer, selectOnline } from '../store/connection';

/** Like `React.lazy`, which would remember a failed download for good. Gives `{ component, preload }`. */
export function lazyScreen(load) {
  let Loaded;
  async function preload() {
    Loaded = (await load()).default;
  }

  function LazyScreen(props) {
    const dispatch = useDispatch();
    const online = useSelector(selectOnline);
    const [{ failed }, setAttempt] = useState({});
    const isLoaded = Boolean(Loaded);

    async function attempt() {
      setAttempt({});
      await preload().catch(console.error);
      setAttempt({ failed: !Loaded });
    }

    async function retry() {
      await attempt();
      // When the server answers but lacks the file, a newer release has replaced this one.
      if (!Loaded && (await dispatch(probeServer()))) await reloadAppAsync();
    }

    const attemptUnasked = useEffectEvent(attempt);
    useEffect(() => {
      if (!isLoaded) attemptUnasked();
    }, [isLoaded, online]);

    if (isLoaded) return <Loaded {...props} />;
    return failed ? <ErrorState error={{ code: 'unreachable' }} onRetry={retry} /> : <Spinner />;
  }

  return { component: LazyScreen, preload };
}

export async function preloadInTurn(screens) {
  // A screen that fails here reports it when it is opened.
  for (const screen of screens) await screen.preload().catch(() => {});
}
