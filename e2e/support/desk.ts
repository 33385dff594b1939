import type { Page } from '@playwright/test';

export const queueOf = (page: Page) => page.getByRole('region', { name: 'Queue' });
export const paneOf = (page: Page) => page.getByRole('region', { name: 'Report', exact: true });
export const messagesOf = (page: Page) => page.getByRole('log', { name: 'Messages' });
export const messageBox = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export async function reply(page: Page, text: string) {
  await messageBox(page).fill(text);
  await button(page, 'Send message').click();
}

/** Does what a browser does when its tab is hidden or shown. */
export function setVisible(page: Page, visible: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    visible ? 'visible' : 'hidden',
  );
}

/** Records, from now on, the sounds that the page plays aloud and the notifications that it shows. */
export async function recordSignals(page: Page) {
  await page.evaluate(`{
    window.signals = { sounds: [], notices: [] };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const aloud = !this.muted;
      const playing = play.call(this);
      if (aloud) playing.then(() => signals.sounds.push(this.src), () => {});
      return playing;
    };
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
      signals.notices.push({ title, ...options });
      return showNotification.call(this, title, options);
    };
  }`);
  return () => page.evaluate<{ sounds: string[]; notices: object[] }>('signals');
}
