import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const HARBOR_LIBRARY = {
  name: 'Harbor Library',
  address: '1 Nuri-ro, Busan',
  lat: 35.18,
  lng: 129.07,
};

function getMap(page: Page): Locator {
  return page.getByRole('group', { name: 'Station map' });
}

test('acceptance check 10: location denied', async ({ page, app, member, backend }) => {
  await backend.createStation();
  await backend.createStation(HARBOR_LIBRARY);
  await app.setPermission('location', 'blocked');
  await app.open(member);
  await page.evaluate(position => {
    window.jaeda.standIns.location.position = position;
  }, HARBOR_LIBRARY);

  await page.getByRole('tab', { name: 'Stations' }).click();

  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(getMap(page)).toHaveAccessibleName('Station map 37.57, 126.98');

  await page.getByPlaceholder('Search by name or address').fill('harborLIBRARY');

  await expect(page.getByTestId('station-row')).toHaveText([/Harbor Library/]);
});

test('a search result opens its sheet and its directions', async ({
  page,
  app,
  member,
  backend,
}) => {
  await backend.createStation({
    ...HARBOR_LIBRARY,
    metrics: ['glucose'],
    hours: 'Daily 06:00 – 22:00',
  });
  await app.open(member);
  await app.openTab('Stations');
  await page.getByPlaceholder('Search by name or address').fill('busan');

  await page.getByTestId('station-row').click();

  await expect(page.getByTestId('station-sheet')).toContainText(
    ['Harbor Library', '324 km', '1 Nuri-ro, Busan', 'Daily 06:00 – 22:00', 'Glucose'].join(''),
  );
  await page.getByRole('button', { name: 'Directions' }).click();
  await expect
    .poll(() => page.evaluate(() => window.jaeda.standIns.links.openedUrls))
    .toEqual(['https://map.kakao.com/link/to/Harbor%20Library,35.18,129.07']);
});

test('zooming out clusters stations, and pressing the cluster separates them', async ({
  page,
  app,
  member,
  backend,
}) => {
  await backend.createStation();
  await backend.createStation({ name: 'Tower Gym', lng: 126.99 });
  await app.open(member);
  await app.openTab('Stations');
  await getMap(page).getByRole('button', { name: 'Tower Gym' }).hover();

  await page.mouse.wheel(0, 1500);
  await getMap(page).getByRole('button', { name: '2 stations' }).click();

  await expect(getMap(page).getByRole('button')).toHaveCount(2);
});

test('dragging the list’s header expands it', async ({ page, app, member, backend }) => {
  await backend.createStation();
  await app.open(member);
  await app.openTab('Stations');
  await page.getByRole('heading', { name: 'Nearest to you' }).hover();

  await page.mouse.down();
  await page.mouse.move(100, 150, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Map', exact: true })).toBeVisible();
});
