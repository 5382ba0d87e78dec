import calendar from '../screens/calendar';
import entry from '../screens/entry';
import forum from '../screens/forum';
import home from '../screens/home';
import jobs from '../screens/jobs';
import messages from '../screens/messages';
import moderation from '../screens/moderation';
import network from '../screens/network';
import news from '../screens/news';
import notifications from '../screens/notifications';
import privacy from '../screens/privacy';
import profile from '../screens/profile';
import reader from '../screens/reader';
import search from '../screens/search';
import settings from '../screens/settings';
import resources from '../screens/resources';
import workshops from '../screens/workshops';
import { lazyScreen } from './lazyScreen';

// Tabs appear in this order.
const AREAS = [
  entry,
  home,
  search,
  reader,
  notifications,
  forum,
  resources,
  network,
  messages,
  workshops,
  jobs,
  news,
  calendar,
  profile,
  settings,
  moderation,
  privacy,
];

const codeOf = async ({ name }) => (await import('./screenCode')).default[name]();

/**
 * An area lists its screens as `{ name, path, title }`, where `title` is a string's key.
 * It may add `tabIcon` and `useTabCount`; `railIcon`, for a place in the side rail alone;
 * `headerShown: false`; or a `stage` other than `member`: `signedOut`, `onboarding` or `any`.
 * It belongs under its area's first screen, unless it names another as its `area`.
 * One that must not wait for `screenCode` has a `load` of its own.
 */
export const screens = AREAS.flatMap((area) =>
  area.map((screen) => ({
    stage: 'member',
    area: area[0].name,
    ...screen,
    ...lazyScreen(screen.load ?? (() => codeOf(screen))),
  })),
);

export const tabScreens = screens.filter((screen) => screen.tabIcon);
export const railScreens = screens.filter((screen) => screen.tabIcon ?? screen.railIcon);
export const [homeScreen] = tabScreens;

/** The list that a screen belongs to, where its area has a place in the side rail. */
export function listOf(screenName) {
  const area = screens.find(({ name }) => name === screenName)?.area;
  return railScreens.find(({ name }) => name === area);
}

export const stackScreensAt = (stage) =>
  [stage, 'any'].flatMap((wanted) =>
    screens.filter((screen) => !screen.tabIcon && screen.stage === wanted),
  );
