import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { TestUser } from '../../backend/test/support/testServer';
import { chromiumPath } from '../../scripts/chromium';

export const WEB_ROOT = `${process.cwd()}/dist/web`;

export const launchOptions = {
  executablePath: chromiumPath(),
  args: ['--use-fake-device-for-media-stream', '--disable-quic', '--disable-background-networking'],
};

export const SMALL_PHONE = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };
export const HERE = { latitude: 49.26665, longitude: -123.255125, accuracy: 12 };

/** A browser profile of its own: a phone with location, camera and notifications allowed, unless told otherwise. */
export async function newDevice(browser: Browser, baseURL: string, options: BrowserContextOptions = {}) {
  const permissions = ['geolocation', 'camera', 'notifications'];
  const context = await browser.newContext({ baseURL, viewport: PHONE, geolocation: HERE, permissions, ...options });
  return context.newPage();
}

/** Leaves the device as signing in and answering the permissions step would. */
export async function rememberSession(page: Page, { token, user }: Pick<TestUser, 'token' | 'user'>) {
  await page.goto('/icon-192.png');
  const records = {
    format: 1,
    session: { token, user },
    [`account/${user.id}/preferences/current`]: { permissionsExplained: true },
  };
  await page.evaluate(`new Promise((resolve) => {
    const opening = indexedDB.open('campus-safety-records');
    opening.onupgradeneeded = () => opening.result.createObjectStore('records');
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('records', 'readwrite');
      for (const [key, value] of Object.entries(${JSON.stringify(records)}))
        transaction.objectStore('records').put(JSON.stringify(value), key);
      transaction.oncomplete = resolve;
    };
  })`);
}
