import type { Page } from '@playwright/test';
import type { StandInStation } from '../../dev/station/StandInStation';
import type { Backend } from './Backend';
import { test } from './fixtures';
import { loadScenarios, type ScenarioContext } from './scenarios';

// Longer than the app's entrance animations, which Reanimated runs outside the browser's control.
const ANIMATION_DURATION_MS = 900;

export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Creates the station on its first upload, so that other scenarios have an empty station list. */
function createLazyStation(backend: Backend): ScenarioContext['station'] {
  let station: Promise<StandInStation> | undefined;
  return {
    async uploadFor(...args) {
      station ??= backend.createStation();
      return (await station).uploadFor(...args);
    },
  };
}

/** Declares one test per scenario, which calls `inspectPage` on the scenario's final state. */
export function testScenarios(inspectPage: (page: Page, name: string) => Promise<void>): void {
  for (const [name, scenario] of loadScenarios()) {
    test(name, async ({ app, backend, member, operator, page }) => {
      await scenario({ app, backend, member, operator, page, station: createLazyStation(backend) });
      await waitForAnimations(page);
      await inspectPage(page, name);
    });
  }
}
