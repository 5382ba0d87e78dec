import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOnline } from '../store/connection';
import { stackScreensAt, tabScreens } from './screens';

const HEAD_START_MS = 1500;

/**
 * A browser fetches the other screens' code ahead, so that they open after the signal is lost.
 * It goes one screen at a time and starts late, to leave the link to the screen that is showing.
 */
export default function usePreloadedScreens(stage) {
  const online = useSelector(selectOnline);
  useEffect(() => {
    if (Platform.OS !== 'web' || stage === 'signedOut' || !online) return undefined;
    const timer = setTimeout(async () => {
      // A screen that fails here reports it when it is opened.
      for (const screen of [...tabScreens, ...stackScreensAt('member')])
        await screen.preload().catch(() => {});
    }, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [stage, online]);
}
