import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { keepAppOnDevice } from '../channels/appCopy';
import { selectOnline } from '../store/connection';
import { stackScreensAt, tabScreens } from './screens';

const HEAD_START_MS = 1500;

async function preload(screens) {
  // A screen that fails here reports it when it is opened.
  for (const screen of screens) await screen.preload().catch(() => {});
}

async function fetchAhead(isSignedIn) {
  const [welcome] = stackScreensAt('signedOut');
  await preload(isSignedIn ? tabScreens : [welcome]);
  const isKept = await keepAppOnDevice();
  if (isSignedIn && !isKept) await preload(stackScreensAt('member'));
}

/**
 * A browser fetches the other screens' code ahead, so that they open after the signal is lost.
 * It goes one piece at a time and starts late, to leave the link to the screen that is showing.
 */
export default function usePreloadedScreens(stage) {
  const online = useSelector(selectOnline);
  useEffect(() => {
    if (Platform.OS !== 'web' || !online) return undefined;
    const timer = setTimeout(fetchAhead, HEAD_START_MS, stage !== 'signedOut');
    return () => clearTimeout(timer);
  }, [stage, online]);
}
