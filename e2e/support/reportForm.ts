import type { Page } from '@playwright/test';

/** What a first visit may download before the form can be used. */
export const FORM_BUDGET_BYTES = 500_000;

export const sendButton = (page: Page) => page.getByRole('button', { name: /^Send to / });
export const description = (page: Page) => page.getByLabel('What is happening?');

export async function fillReport(page: Page, text: string, category = 'Suspicious person') {
  await page.getByRole('radio', { name: category }).click();
  await description(page).fill(text);
}

export async function choosePhotos(page: Page, ...buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  // With no type, as a browser gives a HEIC file on Windows and Linux.
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `photo-${index}`, mimeType: 'application/octet-stream', buffer })),
  );
}

/** Resolves once the app could start with no network. */
export async function readyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const cached = () =>
    page.evaluate(`new Promise((resolve) => {
      indexedDB.open('campus-safety-cache').onsuccess = ({ target }) => {
        target.result.transaction('cache').objectStore('cache').getAll().onsuccess = ({ target }) =>
          resolve(target.result.join().includes('Suspicious person'));
      };
    })`);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  while (!(await cached())) await page.waitForTimeout(100);
}
