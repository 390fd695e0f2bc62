import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { AppOptions } from './support/fixtures';

export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  use: { ...baseConfig.use, hasSystemBars: true },
  // The text size is fixed when the app starts; every other variant is captured from one page.
  projects: (['ko', 'en'] as const).flatMap(language => [
    { name: language, use: { language } },
    { name: `${language}-large-text`, use: { language, fontScale: 2 } },
  ]),
});
