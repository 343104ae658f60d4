import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: Number(process.env.SCREEN_SCALE ?? 2) },
    },
  ],
});
