import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { keepAppOnDevice } from '../channels/appCopy';
import { selectOnline } from '../store/connection';
import { preloadInTurn } from './lazyScreen';
import { homeScreen, stackScreensAt, tabScreens } from './screens';

const HEAD_START_MS = 1500;

async function fetchAhead(stage) {
  const isSignedIn = stage !== 'signedOut';
  if (isSignedIn) await preloadInTurn(tabScreens);
  const isKept = await keepAppOnDevice();
  if (isSignedIn && !isKept) await preloadInTurn(stackScreensAt('member'));
}

/**
 * A browser fetches the other screens' code ahead, so that they open after the signal is lost.
 * It goes one piece at a time and starts late, to leave the link to the screen that is showing.
 */
export default function usePreloadedScreens(stage) {
  const online = useSelector(selectOnline);
  useEffect(() => {
    if (Platform.OS !== 'web' || !online) return;
    const firstScreen = stage === 'member' ? homeScreen : stackScreensAt(stage)[0];
    preloadInTurn([firstScreen]).then(() => setTimeout(fetchAhead, HEAD_START_MS, stage));
  }, [stage, online]);
}
