import type { Page } from '@playwright/test';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../dev/services/paths';
import { test, type AppOptions } from './support/fixtures';
import { testScenarios } from './support/testScenarios';

const MAX_FULL_HEIGHT = 4_000;
// A resize reaches `onLayout` one frame late, and virtualized lists measure in a further pass.
const LAYOUT_DURATION_MS = 200;
const PANEL_DURATION_MS = 400;
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 430, height: 932 };

/** Returns the height of the content that the visible scroll views hide. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [
      ...(document.querySelector('[aria-modal="true"]') ?? document).querySelectorAll('div'),
    ]
      .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(document.documentElement.scrollHeight - innerHeight, ...overflows);
  });
}

async function resizePage(page: Page, size: { width: number; height: number }): Promise<void> {
  await page.setViewportSize(size);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

/** Saves `<basePath>.png`, and `<basePath>.full.png` when the screen scrolls. */
async function captureWithOverflow(page: Page, basePath: string): Promise<void> {
  await page.screenshot({ path: `${basePath}.png` });
  const overflow = await measureOverflow(page);
  if (overflow > 1) {
    const { width, height } = page.viewportSize()!;
    await resizePage(page, { width, height: Math.min(height + overflow, MAX_FULL_HEIGHT) });
    await page.screenshot({ path: `${basePath}.full.png` });
  }
}

testScenarios(async (page, name) => {
  const { language, fontScale = 1 } = test.info().project.use as Partial<AppOptions>;
  const basePath = path.join(REPOSITORY_ROOT, 'screenshots', `${name}.${language}`);
  if (fontScale > 1) {
    await captureWithOverflow(page, `${basePath}-large-text`);
    return;
  }

  await page.screenshot({ path: `${basePath}-light.png` });
  await setColorScheme(page, 'dark');
  await captureWithOverflow(page, `${basePath}-dark`);
  await setColorScheme(page, 'light');
  await resizePage(page, LARGE_PHONE);
  await page.screenshot({ path: `${basePath}-430.png` });
  // A phone of this size has no notch or home indicator.
  await page.evaluate(() => document.documentElement.classList.remove('system-bars'));
  await resizePage(page, SMALL_PHONE);
  // The station list's panel slides to its new position.
  await page.waitForTimeout(PANEL_DURATION_MS);
  await captureWithOverflow(page, `${basePath}-320`);
});
