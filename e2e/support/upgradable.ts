import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WEB_ROOT } from './browser';
import { test } from './fixtures';

/** A test whose server has its own copy of the web app, at `serverOptions.webRoot`. */
export const upgradable = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serverOptions: async ({}, use) => {
    const webRoot = await mkdtemp(join(tmpdir(), 'campus-safety-web-'));
    await cp(WEB_ROOT, webRoot, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await use({ webRoot });
    await rm(webRoot, { recursive: true });
  },
});
