import { generateStations } from '../dev/seed/stations';
import { StandInStation } from '../dev/station/StandInStation';
import { expect, test } from './support/fixtures';
import { requestGift } from './support/redemptions';

const WEIGHT_ITEMS = [{ type: 'weight' as const, value: 70, unit: 'kg' }];

test('a new station shows a key once, and that key uploads', async ({
  page,
  app,
  member,
  operator,
  backend,
}) => {
  await app.open(operator);
  await app.navigate('OperatorStations');
  await page.getByRole('button', { name: 'Add station' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill('Hanbit Library');
  await page.getByLabel('Address', { exact: true }).fill('1 Hanbit-ro, Seoul');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('checkbox', { name: 'Blood pressure' }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  const apiKey = await page.getByTestId('station-key').innerText();
  const { items } = await operator.api.get('/operator/stations');
  expect(items).toMatchObject([
    { lat: 37.5648, lng: 126.9812, metrics: ['systolic', 'diastolic'] },
  ]);
  await new StandInStation(backend.apiUrl, { ...items[0], apiKey }).uploadFor(member, WEIGHT_ITEMS);
  await page.getByRole('button', { name: 'I’ve saved the key' }).click();
  await expect(page.getByRole('button', { name: /Hanbit Library/ })).toBeVisible();
  await expect(page.getByText(apiKey)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(apiKey);
});

test('replacing a key revokes the previous one', async ({
  page,
  app,
  member,
  operator,
  station,
}) => {
  await station.uploadFor(member, WEIGHT_ITEMS);
  await app.open(operator);
  await app.navigate('OperatorStations');
  await page.getByRole('button', { name: /Uploaded just now/ }).click();

  await page.getByRole('button', { name: 'Replace the key' }).click();
  await page.getByRole('button', { name: 'Replace key' }).click();

  await expect(page.getByText('This key is shown only once')).toBeVisible();
  await expect(station.uploadFor(member, WEIGHT_ITEMS)).rejects.toMatchObject({
    code: 'station_key_invalid',
  });
});

test('a station is deactivated after a confirmation, and reactivated', async ({
  page,
  app,
  member,
  operator,
  backend,
}) => {
  await backend.createStation();
  await app.open(operator);
  await app.navigate('OperatorStations');

  await page.getByRole('button', { name: /City Hall Station/ }).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('button', { name: /Inactive/ }).click();

  expect((await member.api.get('/stations')).items).toEqual([]);

  await page.getByRole('switch', { name: 'Active' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /City Hall Station.*Active/ })).toBeVisible();
  expect((await member.api.get('/stations')).items).toHaveLength(1);
});

test('search treats % as plain text', async ({ page, app, operator, backend }) => {
  await backend.createStation({ name: 'Station 100%' });
  await backend.createStation({ name: 'Station 1000' });
  await app.open(operator);
  await app.navigate('OperatorStations');

  await page.getByPlaceholder('Search by name or address').fill('100%');

  await expect(page.getByText(/^Station 100/)).toHaveText(['Station 100%']);
});

test('scrolling loads the following pages', async ({ page, app, operator, backend }) => {
  for (const station of generateStations(60)) {
    await backend.createStation(station);
  }
  const { items } = await operator.api.get('/operator/stations', { query: { limit: 100 } });
  await app.open(operator);
  await app.navigate('OperatorStations');
  await page.getByText(items[0].address, { exact: true }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText(items[59].address, { exact: true })).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('an unreachable water goal is refused beside its field, then saved once corrected', async ({
  page,
  app,
  member,
  operator,
}) => {
  await app.open(operator);
  await app.navigate('OperatorMissionForm');
  await page.getByLabel('Title in Korean').fill('물 8잔 마시기');
  await page.getByLabel('Title in English').fill('Drink 8 glasses');
  await page.getByRole('tab', { name: 'Water' }).click();
  await page.getByLabel('Goal').fill('21');
  await page.getByLabel('Reward').fill('50');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Members can’t reach this goal.')).toBeVisible();

  await page.getByLabel('Goal').fill('8');
  // A second press within 500 ms counts as a double tap and is ignored.
  await expect(async () => {
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Saved', { exact: true })).toBeVisible({ timeout: 1000 });
  }).toPass();

  expect((await member.api.get('/missions')).items).toMatchObject([
    { title: { ko: '물 8잔 마시기', en: 'Drink 8 glasses' }, kind: 'water', target: 8, points: 50 },
  ]);
});

test('a stock change does not overwrite a redemption made meanwhile', async ({
  page,
  app,
  member,
  operator,
  backend,
}) => {
  const redemption = await requestGift(backend, member, { stock: 10 });
  await app.open(operator);
  await app.navigate('OperatorGifts');
  await page.getByRole('button', { name: /9 in stock/ }).click();
  await page.getByLabel('Quantity').fill('5');
  await member.api.post('/redemptions/{id}/cancel', { path: { id: redemption.id } });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('15 in stock')).toBeVisible();
});

test('removing more than the stock is refused beside its field', async ({
  page,
  app,
  operator,
  backend,
}) => {
  const gift = await backend.createGift({ stock: 3 });
  await app.open(operator);
  await app.navigate('OperatorGiftForm', { gift });
  await page.getByRole('tab', { name: 'Remove' }).click();
  await page.getByLabel('Quantity').fill('4');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('The stock can’t change by this much.')).toBeVisible();
});

test('a new gift appears in the list and in the audit log', async ({ page, app, operator }) => {
  await app.open(operator);
  await app.navigate('OperatorGifts');
  await page.getByRole('button', { name: 'Add gift' }).first().click();
  await page.getByLabel('Name in Korean').fill('영화 관람권');
  await page.getByLabel('Name in English').fill('Cinema ticket');
  await page.getByRole('radio', { name: 'Culture' }).click();
  await page.getByLabel('Price').fill('6,000');
  await page.getByLabel('Stock').fill('0');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: /Cinema ticket.*Culture.*6,000 P.*Sold out/ }),
  ).toBeVisible();
  await app.navigate('OperatorAuditLog');
  await expect(page.getByText('Gift added')).toContainText(operator.email);
});

test('leaving a form with typed text asks first', async ({ page, app, operator }) => {
  await app.open(operator);
  await app.navigate('OperatorGiftForm');
  await page.getByLabel('Name in English').fill('Latte');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Name in English')).toHaveValue('Latte');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByLabel('Name in English')).toHaveCount(0);
});
