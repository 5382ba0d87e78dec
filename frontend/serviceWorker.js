// Keeps the web app's own files, and nothing else, so that it opens with no network.
import { cacheNames, clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const FILE_NAME = /^[^?]*\.\w+($|\?)/;
const NAMED_BY_CONTENT = /^\/app\/(_expo|assets)\//;

const release = new PrecacheController();
release.addToCacheList(self.__WB_MANIFEST);

// A release takes over as soon as it is whole. Open tabs are left running the one that they loaded.
self.addEventListener('install', (event) => release.install(event));
self.skipWaiting();
clientsClaim();

/** Earlier releases' files stay until no tab can need them. */
async function dropEarlierReleases(event) {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  const isOnlyTab = tabs.every(({ id }) => id === event.resultingClientId);
  const { installing, waiting } = self.registration;
  if (isOnlyTab && !installing && !waiting) await release.activate(event);
}

const page = release.createHandlerBoundToURL('index.html');

function openScreen(context) {
  context.event.waitUntil(dropEarlierReleases(context.event));
  return page(context);
}

const fromAnyRelease = async ({ request }) =>
  (await caches.match(request, { cacheName: cacheNames.precache, ignoreVary: true })) ??
  fetch(request);

registerRoute(new NavigationRoute(openScreen, { denylist: [FILE_NAME] }));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && NAMED_BY_CONTENT.test(url.pathname),
  fromAnyRelease,
);
registerRoute(new PrecacheRoute(release));
