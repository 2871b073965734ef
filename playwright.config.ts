import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/browser/chromium';
import { SCREEN_SIZES } from './dev/browser/tours';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.build/browser-results',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: SCREEN_SIZES[0],
    timezoneId: 'Asia/Seoul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
