import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/testing/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './scripts/testing/playwright-setup.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  // Generous, so that a busy machine fails no test.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: launchOptions(), screenshot: 'only-on-failure' },
});
