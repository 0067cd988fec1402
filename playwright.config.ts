import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/e2e/support/find-chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // Only a failing test waits this long. A loaded 2-core machine exceeds the defaults.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    // Wide enough to show the preview's controls beside a 390 × 844 screen.
    viewport: { width: 900, height: 900 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
