import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { MINUTE } from '../domain/src/rules/time';
import { DESK, HERE, SMALL_PHONE, WEB_ROOT } from './support/browser';
import { button } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';
import { description, fillReport, FORM_BUDGET_BYTES, readyForOffline, sendButton } from './support/reportForm';
import { upgradable } from './support/upgradable';

const PLAN = { destLat: HERE.latitude + 0.001, destLon: HERE.longitude + 0.003, expectedMinutes: 5 };
const NO_WORKER = { serviceWorkers: 'block', viewport: SMALL_PHONE } as const;
/** For headers, and the API's first replies. */
const ALLOWANCE_BYTES = 10_000;

/** The page, and the files that it names. */
async function firstFiles(): Promise<string[]> {
  const page = await readFile(join(WEB_ROOT, 'index.html'), 'utf8');
  return ['/index.html', ...new Set(page.match(/(?<=")\/(_expo|assets)\/[^"]+/g))];
}

async function routeLateCode(page: Page, handle: Parameters<Page['route']>[1]) {
  const first = await firstFiles();
  await page.route(({ pathname }) => /\.(js|css|ttf)$/.test(pathname) && !first.includes(pathname), handle);
}

const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const notHere = (page: Page) => page.getByText('This has not been downloaded yet').filter({ visible: true });

async function openLateParts(page: Page) {
  await button(page, /^Report a Problem/).click();
  await button(page, 'Camera').click();
  await button(page, 'Take photo').waitFor();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, /^Escort Me/).click();
  await button(page, 'Choose destination').waitFor();
  await button(page, 'Back').click();
  await tab(page, 'Console').click();
  await page.getByRole('radio', { name: 'Admin' }).waitFor();
}

test('the files of a first visit keep to their budget', async () => {
  const files = await Promise.all((await firstFiles()).map((file) => readFile(join(WEB_ROOT, file))));
  const bytes = files.reduce((sum, file) => sum + brotliCompressSync(file).length, ALLOWANCE_BYTES);
  expect(bytes).toBeLessThanOrEqual(FORM_BUDGET_BYTES);
});

test('a report, Help and the alarm need nothing but those files', async ({ server, campus, open }) => {
  const phone = await open(campus.reporter, '/icon-192.png', NO_WORKER);
  const desk = await open(campus.dispatcher, '/icon-192.png', { ...NO_WORKER, viewport: DESK });
  for (const page of [phone, desk]) await routeLateCode(page, () => undefined);
  await desk.goto('/console', { waitUntil: 'commit' });
  await phone.goto('/report', { waitUntil: 'commit' });
  await fillReport(phone, 'Followed from the library');
  await phone.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
  await sendButton(phone).click();
  await phone.getByRole('heading', { name: 'Suspicious person' }).waitFor();

  await campus.reporter.call('startEscort', { params: campus.params, body: PLAN });
  await server.advance(5 * MINUTE);
  await phone.getByRole('heading', { name: 'Are you safe?' }).waitFor();
  await button(phone, 'Help').click();
  await expect(desk.getByRole('dialog', { name: 'Escort alarm' })).toContainText('Riley Reporter');
});

test('a part that fails to come says so, costs no words, and comes on Retry', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/icon-192.png', NO_WORKER);
  let failing = true;
  await routeLateCode(phone, (route) => (failing ? route.abort() : route.continue()));
  await phone.goto('/escort');
  await expect(notHere(phone)).toBeInViewport();
  await expectAccessible(phone, 'late-screen');
  await button(phone, 'Back').click();

  await button(phone, /^Report a Problem/).click();
  await fillReport(phone, 'Half written');
  await button(phone, 'Camera').click();
  await expect(notHere(phone)).toBeInViewport();
  await expectAccessible(phone, 'late-camera');
  failing = false;
  await button(phone, 'Retry').click();
  await button(phone, 'Take photo').waitFor();
  await button(phone, 'Done').click();
  await expect(description(phone)).toHaveValue('Half written');
});

test('with no service worker, the rest still comes unasked', async ({ campus, open }) => {
  const phone = await open(campus.admin, '/', NO_WORKER);
  await phone.waitForFunction(() => performance.getEntriesByType('resource').some(({ name }) => /Places/.test(name)));
  await phone.context().setOffline(true);
  await openLateParts(phone);
});

test('once installed, the camera, the escort and the Console open offline', async ({ campus, open }) => {
  const phone = await open(campus.admin);
  await readyForOffline(phone);
  await forgetHttpCache(phone);
  await phone.context().setOffline(true);
  await phone.reload();
  await openLateParts(phone);
});

async function forgetHttpCache(page: Page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

/** As a new build does: every script gets a new name, and the old ones are gone. */
async function renameScripts(root: string) {
  const scripts = join(root, '_expo/static/js/web');
  const renamed = (text: string) => text.replace(/-[0-9a-f]{32}\.js/g, (end) => `-new${end}`);
  for (const name of await readdir(scripts)) await rename(join(scripts, name), join(scripts, renamed(name)));
  const files = (await readdir(scripts)).map((name) => join(scripts, name));
  for (const file of [...files, join(root, 'index.html'), join(root, 'sw.js')])
    await writeFile(file, renamed(await readFile(file, 'utf8')).replaceAll('"revision":"', '"revision":"new'));
}

upgradable(
  'a page that outlives its version still opens its own parts',
  async ({ serverOptions, server, campus, open }) => {
    const phone = await open(campus.admin);
    await readyForOffline(phone);
    await phone.reload();
    await tab(phone, 'Home').waitFor();
    await renameScripts(serverOptions.webRoot);
    await server.restart();
    await button(phone, 'Reload').waitFor();
    await forgetHttpCache(phone);
    await openLateParts(phone);
  },
);

upgradable(
  'with no service worker, a part that an upgrade took away leads to Reload',
  async ({ serverOptions, campus, open }) => {
    const phone = await open(campus.reporter, '/icon-192.png', NO_WORKER);
    await routeLateCode(phone, (route) => route.abort());
    await phone.goto('/settings');
    await notHere(phone).waitFor();
    await expect(button(phone, 'Reload')).toHaveCount(0);
    await renameScripts(serverOptions.webRoot);
    await phone.unrouteAll();
    await button(phone, 'Retry').click();
    await button(phone, 'Reload').click();
    await button(phone, /Sign out/).waitFor();
  },
);
