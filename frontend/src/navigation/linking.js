import { Platform } from 'react-native';
import { stackScreensAt, tabScreens } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** The link table. The same paths serve the web app and links that open the phone app. */
export function linkingAt(stage, serverUrl) {
  const isMember = stage === 'member';
  return {
    prefixes: ['chalkbridge://', `${serverUrl}/app`],
    config: {
      path: Platform.OS === 'web' ? 'app' : undefined,
      initialRouteName: isMember ? 'Tabs' : stackScreensAt(stage)[0]?.name,
      screens: {
        ...(isMember && { Tabs: { screens: pathsOf(tabScreens) } }),
        ...pathsOf(stackScreensAt(stage)),
      },
    },
  };
}
