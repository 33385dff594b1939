import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

void self.skipWaiting();
clientsClaim();

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [/^\/(api|health|privacy|\.well-known)\b/] }),
);
// Code left out of the shell, such as the HEIC decoder, is kept from its first use.
registerRoute(({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/_expo/static/'), new CacheFirst());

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
