import type { Page } from '@playwright/test';
import { test } from './fixtures';
import { loadScenarios } from './scenarios';

// Longer than the app's entrance animations, which Reanimated runs outside the browser's control.
const ANIMATION_DURATION_MS = 900;

export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Declares one test per scenario, which calls `inspectPage` on the scenario's final state. */
export function testScenarios(inspectPage: (page: Page, name: string) => Promise<void>): void {
  for (const [name, scenario] of loadScenarios()) {
    test.describe(() => {
      // As a hook, the scenario gets only the fixtures that it names: an empty state stays empty.
      test.beforeEach(scenario);

      test(name, async ({ page }) => {
        await waitForAnimations(page);
        await inspectPage(page, name);
      });
    });
  }
}
