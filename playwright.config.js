import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './e2e/support/chromium.js';

// Playwright empties its output directory at start, so concurrent runs each need their own.
// Workers evaluate this file again and inherit the value.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: `build/e2e/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/startPreview.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
