import type { Page } from '@playwright/test';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../dev/services/paths';
import { test } from './support/fixtures';
import { testScenarios, waitForAnimations } from './support/testScenarios';

const MAX_FULL_HEIGHT = 4_000;

/** Returns the height of the content that the visible scroll views hide. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

testScenarios(async (page, name) => {
  const basePath = path.join(REPOSITORY_ROOT, 'screenshots', `${name}.${test.info().project.name}`);
  await page.screenshot({ path: `${basePath}.png` });

  const overflow = await measureOverflow(page);
  if (overflow > 1) {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_FULL_HEIGHT) });
    await waitForAnimations(page);
    await page.screenshot({ path: `${basePath}.full.png` });
  }
});
