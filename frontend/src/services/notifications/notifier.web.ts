import { inBackground } from '@/utils/inBackground';
import { CHANNELS } from './channels';
import type { Notice, Notifier } from './types';

// Phone browsers show notifications only through a service worker, and iOS only once the app is installed.
const supported = 'serviceWorker' in navigator && 'Notification' in window;
const timers = new Map<string, ReturnType<typeof setTimeout>>();

const isAllowed = (): boolean => supported && Notification.permission === 'granted';

async function display({ id, title, body, channel, link }: Notice): Promise<void> {
  if (!isAllowed()) return;
  const { urgent, silent = false } = CHANNELS[channel];
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, {
    body,
    tag: id,
    icon: '/icon-192.png',
    data: { link },
    silent,
    requireInteraction: urgent,
  });
}

async function close(tag?: string): Promise<void> {
  if (!isAllowed()) return;
  const worker = await navigator.serviceWorker.getRegistration();
  (await worker?.getNotifications({ tag }))?.forEach((notification) => notification.close());
}

export const notifier: Notifier = {
  prepare: () => Promise.resolve(),
  isAllowed: () => Promise.resolve(isAllowed()),
  askPermission: async () => supported && (await Notification.requestPermission()) === 'granted',

  show: async (notice, afterMs) => {
    clearTimeout(timers.get(notice.id));
    if (!afterMs) return display(notice);
    timers.set(
      notice.id,
      setTimeout(() => inBackground(display(notice)), afterMs),
    );
  },

  cancel: (id) => {
    clearTimeout(timers.get(id));
    return close(id);
  },

  cancelAll: () => {
    timers.forEach(clearTimeout);
    return close();
  },

  onOpen: (listener) => {
    if (!supported) return () => undefined;
    const open = ({ data }: MessageEvent<{ link: string }>): void => listener(data.link);
    navigator.serviceWorker.addEventListener('message', open);
    return () => navigator.serviceWorker.removeEventListener('message', open);
  },
};
