import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions, actionTimeout: 30_000 },
  projects: [
    { name: 'app', testDir: 'e2e', testIgnore: 'samples/**' },
    ...(process.env.SAMPLES_DIR ? [{ name: 'samples', testDir: 'e2e/samples' }] : []),
  ],
});
