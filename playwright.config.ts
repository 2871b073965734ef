import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.build/browser-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: chromiumOptions(),
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
