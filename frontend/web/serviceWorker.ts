import { cacheNames, clientsClaim } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, getCacheKeyForURL, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const HASHED_FILE = /^\/(_expo\/static|assets)\//;
/** A few versions' worth. */
const LATE_FILES_KEPT = 60;

void self.skipWaiting();
clientsClaim();

// WebKit stops a looping sound if a request for part of its file gets the whole.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/(api|health|privacy|\.well-known)\b/] }),
);
// Code left out of the shell, such as the HEIC decoder, is kept from its first use.
registerRoute(({ url, sameOrigin }) => sameOrigin && HASHED_FILE.test(url.pathname), new CacheFirst());

/** A page that stays open may still need a file of its own version, which the server and the new shell no longer have. */
async function keepOutgoingFiles(): Promise<void> {
  const [shell, kept] = await Promise.all([caches.open(cacheNames.precache), caches.open(cacheNames.runtime)]);
  for (const request of await shell.keys()) {
    const outgoing = HASHED_FILE.test(new URL(request.url).pathname) && !getCacheKeyForURL(request.url);
    const response = outgoing && (await shell.match(request));
    if (response) await kept.put(request, response);
  }
  for (const oldest of (await kept.keys()).slice(0, -LATE_FILES_KEPT)) await kept.delete(oldest);
}

// A full disk must not hold up an upgrade.
self.addEventListener('install', (event) => event.waitUntil(keepOutgoingFiles().catch(() => undefined)));

async function openFromNotification(link: string): Promise<void> {
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (!page) return void (await self.clients.openWindow(link));
  page.postMessage({ link });
  await page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openFromNotification((event.notification.data as { link: string }).link));
});
