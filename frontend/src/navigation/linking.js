import {
  findFocusedRoute,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { listOf, stackScreensAt, tabScreens } from './screens';

const STAGES = ['signedOut', 'onboarding', 'member'];
const IS_WEB = Platform.OS === 'web';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));
const prefixesOf = (serverUrl) => ['chalkbridge://', `${serverUrl}/app`];
const firstScreenAt = (stage) => (stage === 'member' ? 'Tabs' : stackScreensAt(stage)[0].name);

const tableAt = (stage) => ({
  path: IS_WEB ? 'app' : undefined,
  initialRouteName: firstScreenAt(stage),
  screens: {
    ...(stage === 'member' && { Tabs: { screens: pathsOf(tabScreens) } }),
    ...pathsOf(stackScreensAt(stage)),
  },
});

// Without its slash, Home's address would lie outside the installed web app.
const withSlash = (path) => path?.replace(/^\/app(?=$|\?)/, '/app/');

/** Puts a screen's own list under it, so that Back leads there when the app starts at that screen. */
function withListBeneath(state) {
  const [tabs, opened] = state.routes;
  const list = listOf(opened?.name);
  if (tabs.name !== 'Tabs' || !list || list.name === opened.name) return state;
  const { name, tabIcon } = list;
  const beneath = tabIcon ? [{ ...tabs, state: { routes: [{ name }] } }] : [tabs, { name }];
  return { index: beneath.length, routes: [...beneath, opened] };
}

function stateAt(stage, path) {
  try {
    const state = getStateFromPath(path, tableAt(stage));
    const route = state && findFocusedRoute(state);
    if (route) route.path = withSlash(route.path);
    return state && withListBeneath(state);
  } catch {
    // A link that was cut short in the middle of a % escape.
    return undefined;
  }
}

const stagesWith = (path) =>
  STAGES.filter((stage) => stateAt(stage, path)?.routes.at(-1).name !== 'NotFound');

/** The link table. The same paths serve the web app and links that open the phone app. */
export const linkingAt = (stage, serverUrl) => ({
  prefixes: prefixesOf(serverUrl),
  config: tableAt(stage),
  getPathFromState: (...place) => withSlash(getPathFromState(...place)),
  // Once the app is running, a link opens over what the member was doing, without its list.
  getActionFromState: ({ routes }, table) =>
    getActionFromState({ routes: routes.slice(-1) }, table),
  // The address of another stage's screen is not unknown, so it opens this stage's first screen.
  getStateFromPath(path) {
    const stages = stagesWith(path);
    return stages.length === 0 || stages.includes(stage) ? stateAt(stage, path) : undefined;
  },
});

function pathIn(url, serverUrl) {
  if (IS_WEB) return new URL(url).pathname + new URL(url).search;
  const prefix = prefixesOf(serverUrl).find((candidate) => url.startsWith(candidate));
  return prefix && url.slice(prefix.length);
}

/** Where a stage begins: at the link that had to wait for it, or else at its first screen. */
export function startOf(stage, waitingUrl, serverUrl) {
  const path = waitingUrl && pathIn(waitingUrl, serverUrl);
  const isDue = stage === 'member' && path && stagesWith(path)[0] === stage;
  return (isDue && stateAt(stage, path)) || { routes: [{ name: firstScreenAt(stage) }] };
}
