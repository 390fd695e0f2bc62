import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { AppOptions } from './support/fixtures';

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  '320': { viewport: { width: 320, height: 568 }, hasSystemBars: false },
  'large-text': { fontScale: 2 },
} as const;

export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  use: { ...baseConfig.use, deviceScaleFactor: 2, hasSystemBars: true },
  projects: (['ko', 'en'] as const).flatMap(language =>
    Object.entries(VARIANTS).map(([name, options]) => ({
      name: `${language}-${name}`,
      use: { language, ...options },
    })),
  ),
});
