import { generateStations } from '../../dev/seed/stations';
import { defineScenarios, type Scenario } from '../support/scenarios';

type Context = Parameters<Scenario>[0];

const STATIONS = generateStations().map((station, index) => ({ ...station, id: `${index}` }));

async function openTab({ app, member }: Context): Promise<void> {
  await app.open(member);
  await app.openTab('Stations');
}

/** Serves the seed's stations without creating each of them. */
async function openSeededTab(context: Context): Promise<void> {
  const { page, backend } = context;
  await page.route(`${backend.apiUrl}/stations`, route =>
    route.fulfill({ json: { items: STATIONS, nextCursor: null } }),
  );
  await openTab(context);
  await page.getByText(context.app.t('stations:stationCount', { count: 300 })).waitFor();
}

async function searchFor({ page, app }: Context, text: string): Promise<void> {
  await page.getByPlaceholder(app.t('stations:searchPlaceholder')).fill(text);
}

export const scenarios = defineScenarios({
  map: openSeededTab,

  'map-country': async context => {
    await openSeededTab(context);
    await context.page.mouse.move(20, 200);
    await context.page.mouse.wheel(0, 1150);
    await context.page.mouse.down();
    await context.page.mouse.move(5, 40, { steps: 8 });
    await context.page.mouse.up();
  },

  sheet: async context => {
    await openSeededTab(context);
    await context.page.getByTestId('station-row').first().click();
    await context.page.getByTestId('station-sheet').waitFor();
  },

  'same-site': async context => {
    const { page, app, backend } = context;
    await backend.createStation({ name: 'Gaon Tower 1F' });
    await backend.createStation({ name: 'Gaon Tower 3F' });
    await openTab(context);
    await page.getByRole('button', { name: app.t('stations:stationCount', { count: 2 }) }).click();
    await page.getByTestId('station-sheet').waitFor();
  },

  search: async context => {
    await openSeededTab(context);
    await searchFor(context, context.app.language === 'ko' ? '도서관' : 'center');
    await context.page.getByText(context.app.t('stations:searchResults')).waitFor();
  },

  'no-matches': async context => {
    await openSeededTab(context);
    await searchFor(context, 'Tokyo');
    await context.page.getByText(context.app.t('stations:noMatches.title')).waitFor();
  },

  'location-denied': async context => {
    await context.app.setPermission('location', 'blocked');
    await openSeededTab(context);
  },

  offline: async context => {
    await openSeededTab(context);
    await context.app.setOnline(false);
    await context.page.getByText(context.app.t('common:offline.banner')).last().waitFor();
  },

  'offline-without-cache': async ({ page, app, member }) => {
    await app.open(member);
    await app.setOnline(false);
    await app.openTab('Stations');
    await page.getByText(app.t('common:offline.title')).last().waitFor();
  },

  empty: async context => {
    await openTab(context);
    await context.page.getByText(context.app.t('stations:empty.title')).waitFor();
  },

  loading: async context => {
    await context.page.route(`${context.backend.apiUrl}/stations`, () => {});
    await openTab(context);
    await context.page.getByText(context.app.t('stations:nearMember')).waitFor();
  },

  error: async context => {
    await context.page.route(`${context.backend.apiUrl}/stations`, route => route.abort());
    await openTab(context);
    await context.page.getByRole('button', { name: context.app.t('common:retry') }).waitFor();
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
