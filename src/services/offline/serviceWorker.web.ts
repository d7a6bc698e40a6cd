/// <reference lib="webworker" />
import { cacheNames, clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const API_PATH = /^\/(health|installs|library\/join|entitlement|import\/fetch(-photo)?|sync\/[^?]*)(\?|$)/;
const SCRIPT_PATH = /^\/_expo\/static\//;
const RETIRED = 'retired-';
const RETIRED_RELEASES_KEPT = 3;
/** Two sets of the OCR engine's worker, core and language. */
const OCR_FILES_KEPT = 6;

/** A tab that is still open on the release before may yet ask for a script that the server no longer has. */
async function retireCurrentScripts(): Promise<void> {
  if (!self.registration.active) return;
  const current = await caches.open(cacheNames.precache);
  const retired = await caches.open(`${RETIRED}${Date.now()}`);
  for (const request of await current.keys()) {
    const { pathname } = new URL(request.url);
    const isReplaced = SCRIPT_PATH.test(pathname) && !APP_FILES.some(({ url }) => `/${url}` === pathname);
    const script = isReplaced && (await current.match(request));
    if (script) await retired.put(request, script);
  }
  const releases = (await caches.keys()).filter(name => name.startsWith(RETIRED));
  await Promise.all(releases.slice(0, -RETIRED_RELEASES_KEPT).map(name => caches.delete(name)));
}

async function showApp(): Promise<void> {
  const [lastFocused] = await self.clients.matchAll({ type: 'window' });
  await (lastFocused ? lastFocused.focus() : self.clients.openWindow('/timers'));
}

// A new release takes over once it is stored whole. Open tabs run on undisturbed, and get it at their next load.
self.addEventListener('install', event => {
  event.waitUntil(retireCurrentScripts().then(() => self.skipWaiting()));
});
clientsClaim();

// Whatever matches no route, as the API does not, goes to the network and is not kept.
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [API_PATH] }));
registerRoute(
  ({ url }) => SCRIPT_PATH.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
registerRoute(
  ({ url }) => url.pathname.startsWith('/ocr/'),
  new CacheFirst({ cacheName: 'ocr', plugins: [new ExpirationPlugin({ maxEntries: OCR_FILES_KEPT })] }),
);

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(showApp());
});
