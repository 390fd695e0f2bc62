import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';
import type { AppOptions } from './e2e/support/fixtures';

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs its own server, database and browser.
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Asia/Seoul',
    screenshot: 'only-on-failure',
  },
});
