import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import axe from 'axe-core';
import { createCampus, type Campus } from '../../backend/test/support/campus';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '../../backend/test/support/testServer';
import { newDevice, rememberSession, WEB_ROOT } from './browser';
import { scrollBeforePressing } from './scrollFirst';

export { expect };

interface Fixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  campus: Campus;
  /** Opens the app on a new device. The test fails on any page error, policy violation or request to another host. */
  open: (user: TestUser | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ webRoot: WEB_ROOT, ...serverOptions });
    await use(server);
    await server.stop();
  },

  campus: async ({ server }, use) => use(await createCampus(server)),

  open: async ({ browser, server }, use, testInfo) => {
    const faults: string[] = [];
    const pages: Page[] = [];
    await use(async (user, path = '/', options) => {
      const page = await newDevice(browser, server.url, options);
      scrollBeforePressing(page);
      pages.push(page);
      if (user) await rememberSession(page, user);
      const context = page.context();
      context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
      context.on('console', (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()));
      context.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(server.url)) faults.push(`Request to another host: ${url}`);
      });
      await page.goto(path);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await page.context().close();
    }
    expect(faults).toEqual([]);
  },
});

/** Asserts that axe finds nothing serious. With SCREENSHOTS_DIR set, it also saves a picture under `name`. */
export async function expectAccessible(page: Page, name: string) {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  );
  if (process.env.SCREENSHOTS_DIR) await page.screenshot({ path: `${process.env.SCREENSHOTS_DIR}/${name}.png` });
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
}

export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const field = page.getByLabel('Six-digit code');
  await field.waitFor();
  await field.fill(server.codeFor(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
