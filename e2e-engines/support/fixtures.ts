import { writeFile } from 'node:fs/promises';
import type { TestUser } from '../../backend/test/support/testServer';
import { expect, test as base } from '../../e2e/support/fixtures';
import { startDesktop, type Desktop } from './desktop';
import { startEngine, type Engine } from './engines';
import { tabOf, type Tab } from './tab';

export { expect };

interface Device extends Tab {
  /** Waits for WebKit's prompt, which moves the page as it comes. Firefox is set never to ask. */
  prompted: () => Promise<void>;
  /** Says Yes to the browser's own prompt, if there is one, until the page shows that text. */
  allowUntil: (text: string) => Promise<void>;
}

interface Fixtures {
  /** Starts a browser, and signs in by code as far as the permissions step. */
  signIn: (engine: Engine, user: TestUser, size: { width: number; height: number }) => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  signIn: async ({ server }, use, testInfo) => {
    const desktops: Desktop[] = [];
    const tabs: Tab[] = [];
    await use(async (engine, { user }, size) => {
      const desktop = await startDesktop();
      desktops.push(desktop);
      const tab = tabOf(await startEngine(engine, desktop));
      tabs.push(tab);
      await tab.driver
        .manage()
        .window()
        .setRect({ x: 0, y: 0, ...size });
      await tab.driver.get(server.url);
      await tab.type('Email', user.email);
      await tab.press('Send code');
      await tab.shows('Six-digit code');
      await tab.type('Six-digit code', server.codeFor(user.email));
      await tab.press('Sign in');
      await tab.shows('Be ready');

      const fullHeight = await tab.read<number>('innerHeight');
      // WebKit's prompt is a bar between the toolbar and the page, with Yes at its right end.
      const barHeight = async () => (engine === 'WebKit' ? fullHeight - (await tab.read<number>('innerHeight')) : 0);
      const prompted = async () => {
        if (engine === 'WebKit') await expect.poll(barHeight).toBeGreaterThan(0);
      };
      const allowUntil = (text: string) =>
        expect(async () => {
          const bar = await barHeight();
          const yes = [size.width - 30, Math.round(size.height - fullHeight + bar / 2)];
          if (bar > 0) await desktop.run('xdotool', 'mousemove', ...yes.map(String), 'click', '1');
          expect(await tab.read('document.body.innerText')).toContain(text);
        }).toPass({ timeout: 45_000, intervals: [1000] });
      return { ...tab, prompted, allowUntil };
    });
    await Promise.allSettled(
      tabs.map(async ({ driver }, index) => {
        if (testInfo.status !== 'passed')
          await writeFile(testInfo.outputPath(`device-${index}.png`), await driver.takeScreenshot(), 'base64');
        await driver.quit();
      }),
    );
    await Promise.all(desktops.map((desktop) => desktop.stop()));
  },
});
