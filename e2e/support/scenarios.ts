import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Fixtures } from './fixtures';

const SCENARIO_DIRECTORY = path.join(__dirname, '../screens');

export interface ScenarioContext extends Omit<Fixtures, 'station'> {
  page: Page;
  station: Pick<Fixtures['station'], 'uploadFor'>;
}

/** Brings the app to one screen in one state, and waits for its content. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

export function defineScenarios(scenarios: Record<string, Scenario>): Record<string, Scenario> {
  return scenarios;
}

/** Returns the `scenarios` export of each file in e2e/screens, as `<feature>/<scenario>`. */
export function loadScenarios(): [string, Scenario][] {
  return readdirSync(SCENARIO_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const { scenarios = {} } = require(path.join(SCENARIO_DIRECTORY, fileName));
      return Object.entries<Scenario>(scenarios).map(([name, scenario]): [string, Scenario] => [
        `${path.parse(fileName).name}/${name}`,
        scenario,
      ]);
    });
}
