import type { Page } from '@playwright/test';
import { generateStations } from '../../dev/seed/stations';
import type { AppDriver } from '../support/AppDriver';
import type { TestAccount } from '../support/fixtures';
import { defineScenarios, type Scenario } from '../support/scenarios';

type Context = Pick<Parameters<Scenario>[0], 'page' | 'app' | 'backend' | 'member'>;

const STATIONS = generateStations().map((station, index) => ({ ...station, id: `${index}` }));

async function openTab(app: AppDriver, member: TestAccount): Promise<void> {
  await app.open(member);
  await app.openTab('Stations');
}

/** Serves the seed's stations without creating each of them. */
async function openSeededTab({ page, app, backend, member }: Context): Promise<void> {
  await page.route(`${backend.apiUrl}/stations`, route =>
    route.fulfill({ json: { items: STATIONS, nextCursor: null } }),
  );
  await openTab(app, member);
  await page.getByText(app.t('stations:stationCount', { count: 300 })).waitFor();
}

async function searchFor(page: Page, app: AppDriver, text: string): Promise<void> {
  await page.getByPlaceholder(app.t('stations:searchPlaceholder')).fill(text);
}

export const scenarios = defineScenarios({
  map: async ({ page, app, backend, member }) => {
    await openSeededTab({ page, app, backend, member });
  },

  'map-country': async ({ page, app, backend, member }) => {
    await openSeededTab({ page, app, backend, member });
    const y = page.viewportSize()!.height * 0.42;
    await page.mouse.move(60, y);
    await page.mouse.wheel(0, 2950);
    await page.mouse.down();
    await page.mouse.move(20, y - 110, { steps: 8 });
    await page.mouse.up();
  },

  sheet: async ({ page, app, backend, member }) => {
    await openSeededTab({ page, app, backend, member });
    await page.getByTestId('station-row').first().click();
    await page.getByTestId('station-sheet').waitFor();
  },

  'same-site': async ({ page, app, backend, member }) => {
    await backend.createStation({ name: 'Gaon Tower 1F' });
    await backend.createStation({ name: 'Gaon Tower 3F' });
    await openTab(app, member);
    await page.getByRole('button', { name: app.t('stations:stationCount', { count: 2 }) }).click();
    await page.getByTestId('station-sheet').waitFor();
  },

  search: async ({ page, app, backend, member }) => {
    await openSeededTab({ page, app, backend, member });
    await searchFor(page, app, app.language === 'ko' ? '도서관' : 'center');
    await page.getByText(app.t('stations:searchResults')).waitFor();
  },

  'no-matches': async ({ page, app, backend, member }) => {
    await openSeededTab({ page, app, backend, member });
    await searchFor(page, app, 'Tokyo');
    await page.getByText(app.t('stations:noMatches.title')).waitFor();
  },

  'location-denied': async ({ page, app, backend, member }) => {
    await app.setPermission('location', 'blocked');
    await openSeededTab({ page, app, backend, member });
  },

  offline: async ({ page, app, backend, member }) => {
    await openSeededTab({ page, app, backend, member });
    await app.setOnline(false);
    await page.getByText(app.t('common:offline.banner')).last().waitFor();
  },

  'offline-without-cache': async ({ page, app, member }) => {
    await app.open(member);
    await app.setOnline(false);
    await app.openTab('Stations');
    await page.getByText(app.t('common:offline.title')).last().waitFor();
  },

  empty: async ({ page, app, member }) => {
    await openTab(app, member);
    await page.getByText(app.t('stations:empty.title')).waitFor();
  },

  loading: async ({ page, app, backend, member }) => {
    await page.route(`${backend.apiUrl}/stations`, () => {});
    await openTab(app, member);
    await page.getByText(app.t('stations:nearMember')).waitFor();
  },

  error: async ({ page, app, backend, member }) => {
    await page.route(`${backend.apiUrl}/stations`, route => route.abort());
    await openTab(app, member);
    await page.getByRole('button', { name: app.t('common:retry') }).waitFor();
  },

  'without-map': async ({ page, app, member, backend }) => {
    for (const station of generateStations(8)) {
      await backend.createStation(station);
    }
    await app.open(member);
    await page.evaluate(() => {
      window.jaeda.standIns.MapView = null;
    });
    await app.openTab('Stations');
    await page.getByTestId('station-row').first().waitFor();
  },
});
