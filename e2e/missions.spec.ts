import { pairDevice } from './support/devices';
import { expect, test } from './support/fixtures';
import { STRETCH_MISSION, tapWater, WATER_MISSION } from './support/missions';

const GLASS_BUTTON = { name: '+1 glass, Drink 8 glasses' };

test('acceptance check 6: step mission', async ({ page, app, member, backend }) => {
  const { id } = await backend.createMission({ target: 7000, points: 100 });
  await app.open(member);
  await page.evaluate(() => window.jaeda.standIns.bluetooth.band.eraseHistory());
  await pairDevice(page, app, 'band');
  await page.evaluate(() => window.jaeda.standIns.bluetooth.band.walk(7_200));
  await app.openTab('Missions');
  const card = page.getByTestId('mission-steps');
  await card.getByRole('button', { name: 'Get 100 P' }).dblclick();

  await expect(card).toContainText('7,200 / 7,000');
  await expect(card).toContainText('Received');
  await expect(page.getByTestId('missions-screen').getByTestId('points-badge')).toHaveText('100 P');
  const { date } = await member.api.get('/missions');
  await expect(
    member.api.post('/missions/{id}/claims', { path: { id }, body: { periodStart: date } }),
  ).rejects.toMatchObject({ code: 'mission_already_claimed' });
  expect((await member.api.get('/me')).pointsBalance).toBe(100);
});

test('acceptance check 7: water tap limit', async ({ page, app, member, backend }) => {
  await backend.createMission(WATER_MISSION);
  await tapWater(member, 20);
  await app.open(member);
  await app.openTab('Missions');
  await page.getByTestId('mission-water').getByRole('button', GLASS_BUTTON).click();

  await expect(page.getByText('You can log up to 20 glasses a day.')).toBeVisible();
  await expect(page.getByTestId('mission-water')).toContainText('20 / 8');
  await expect(tapWater(member, 1)).rejects.toMatchObject({ code: 'water_limit_reached' });
});

test('acceptance check 11: offline water', async ({ page, app, member, backend }) => {
  await backend.createMission(WATER_MISSION);
  await app.open(member);
  await app.openTab('Missions');
  const card = page.getByTestId('mission-water');
  await expect(card).toContainText('0 / 8');
  await app.setOnline(false);
  await card.getByRole('button', GLASS_BUTTON).click({ clickCount: 2 });

  await expect(card).toContainText('2 / 8');
  await expect(page.getByText('Offline. 2 glasses will sync later.')).toBeVisible();
  expect((await member.api.get('/missions')).waterTapCount).toBe(0);

  await app.setOnline(true);

  await expect.poll(async () => (await member.api.get('/missions')).waterTapCount).toBe(2);
  await expect(card).toContainText('2 / 8');
});

test('taps whose responses are lost count once', async ({ page, app, member, backend }) => {
  await backend.createMission(WATER_MISSION);
  const seenBodies = new Set();
  await page.route('**/api/water-taps', async route => {
    const response = await route.fetch();
    const isRetry = seenBodies.has(route.request().postData());
    seenBodies.add(route.request().postData());
    await (isRetry ? route.fulfill({ response }) : route.abort());
  });
  await app.open(member);
  let responseCount = 0;
  page.on('response', response => (responseCount += Number(response.url().endsWith('-taps'))));
  await page.getByRole('button', GLASS_BUTTON).click({ clickCount: 2 });

  await expect.poll(() => responseCount, { timeout: 20_000 }).toBe(2);
  await expect(page.getByTestId('today-mission-water')).toContainText('2 / 8');
  expect((await member.api.get('/missions')).waterTapCount).toBe(2);
});

test('a claim on Home raises the points badge', async ({ page, app, member, backend }) => {
  await backend.createMission(WATER_MISSION);
  await tapWater(member, 8);
  await app.open(member);
  await page.getByRole('button', { name: 'Get 50 P' }).click();

  await expect(page.getByTestId('points-badge')).toHaveText('50 P');
});

test('a check-in advances a custom mission', async ({ page, app, member, backend }) => {
  await backend.createMission(STRETCH_MISSION);
  await app.open(member);
  await app.openTab('Missions');
  await page.getByRole('button', { name: 'I did it' }).click();

  await expect(page.getByTestId('mission-custom')).toContainText('1 / 5');
  await expect.poll(async () => (await member.api.get('/missions')).items[0].progress).toBe(1);
});
