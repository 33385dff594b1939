import { MINUTE } from '@campus/domain/rules/time';
import { createStore } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { draftsSaved } from '../drafts/formDrafts';
import { connection } from '../websocket/realtime';
import { inForeground } from './foreground';

const CHECK_MS = 10 * MINUTE;

export const upgrade = createStore<{ reload: () => void } | null>(() => null);

/** A service worker takes over a page only once it holds the whole app. */
export const isKeptByWorker = (): boolean =>
  'serviceWorker' in navigator && navigator.serviceWorker.controller !== null;

const scriptsOf = (page: Document): (string | null)[] =>
  Array.from(page.querySelectorAll('script[src]'), (script) => script.getAttribute('src'));

/** Asks for the page as a reload would, from the service worker if there is one. A script's name holds its hash. */
export async function compareWithReload(): Promise<void> {
  const next = new DOMParser().parseFromString(await (await fetch('/index.html')).text(), 'text/html');
  const running = scriptsOf(document);
  const differs = scriptsOf(next).some((script) => !running.includes(script));
  upgrade.setState(differs ? { reload: () => void draftsSaved().then(() => location.reload()) } : null, true);
}

async function fetchNewWorker(): Promise<void> {
  await (await navigator.serviceWorker.register('/sw.js')).update();
}

/** Installs the service worker and keeps it current. By itself a browser looks for a new one only when a page loads. */
export function watchForUpgrades(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With no signal it fails, and the next occasion tries again.
  const check = (): void => void fetchNewWorker().catch(() => undefined);
  navigator.serviceWorker.addEventListener('controllerchange', () => inBackground(compareWithReload()));
  connection.subscribe((state) => (state === 'online' || state === 'polling') && check());
  inForeground.subscribe((visible) => visible && check());
  setInterval(check, CHECK_MS);
  check();
  if (isKeptByWorker()) inBackground(compareWithReload());
}
