import { defineConfig } from '@playwright/test';

import { BROWSER } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // The demo runs in real time, so a stalled machine can miss a passing state. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  use: {
    viewport: { width: 1360, height: 860 },
    launchOptions: BROWSER,
    actionTimeout: 20_000,
    trace: 'off',
  },
});
