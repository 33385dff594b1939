import { devices, type Page } from '@playwright/test';

export const IPHONE = { userAgent: devices['iPhone 15'].userAgent };
export const ANDROID = { userAgent: devices['Pixel 7'].userAgent };

/** Each makes Chromium behave as Safari does in one respect. */
const WAYS = {
  /** The query answers "prompt" whatever the user has said. */
  forgetfulQuery: `Permissions.prototype.query = async () => ({ state: 'prompt' });`,

  /** Each element must first be played inside a click. */
  soundPerElement: `
    const unlocked = new WeakSet();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (window.event?.type === 'click') unlocked.add(this);
      return unlocked.has(this) || this.muted ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };`,

  /** The page's first wake lock is granted only inside a tap. `locks` holds those not yet released. */
  wakeLockInTap: `
    let granted = false;
    window.locks = new Set();
    WakeLock.prototype.request = async () => {
      granted ||= window.event?.type === 'click';
      if (!granted) throw new DOMException('Permission was denied', 'NotAllowedError');
      const lock = new EventTarget();
      lock.release = async () => void (locks.delete(lock) && lock.dispatchEvent(new Event('release')));
      locks.add(lock);
      return lock;
    };`,

  /** An iPhone's tab. */
  noNotifications: `delete window.Notification;`,

  /** Opened from the Home Screen. */
  installed: `
    const { matchMedia } = window;
    window.matchMedia = (query) => matchMedia(query.includes('standalone') ? 'all' : query);`,
};

/** Reloads the page with those ways. */
export async function imitate(page: Page, ...ways: (keyof typeof WAYS)[]) {
  for (const way of ways) await page.addInitScript(`{${WAYS[way]}}`);
  await page.reload();
}

/** iOS leaves the page's size alone: it shrinks only the visual viewport, and may slide that down by `top`. */
export function setKeyboard(page: Page, height: number, top = 0) {
  return page.evaluate(
    ([height, top]) => {
      for (const [name, value] of Object.entries({ height: innerHeight - height, offsetTop: top, pageTop: top }))
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      visualViewport.dispatchEvent(new Event('resize'));
    },
    [height, top],
  );
}
