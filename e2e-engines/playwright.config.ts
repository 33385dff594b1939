import { defineConfig } from '@playwright/test';

// Playwright is only the runner here: its own builds of these engines are patched, so WebDriver drives the real ones.
export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 45_000 },
  forbidOnly: true,
  reporter: 'list',
  outputDir: '../test-results/engines',
});
