import { createItems, expect, test } from './support/fixtures';
import { WATER_MISSION } from './support/missions';

test.describe('with Bluetooth, location, the health store and notifications all denied', () => {
  test.beforeEach(async ({ app, backend, member, page }) => {
    await backend.createMission(WATER_MISSION);
    for (const name of ['bluetooth', 'location', 'notifications'] as const) {
      await app.setPermission(name, 'blocked');
    }
    await app.open(member);
    await page.evaluate(() => (window.jaeda.standIns.healthStore.isAccessAllowed = false));
    await app.navigate('Devices');
    await page.getByRole('switch', { name: 'Health Connect' }).click();
    await page.getByText('Health Connect access is off').waitFor();
  });

  test('Devices explains both denials, each with a Settings link', async ({ page }) => {
    await expect(page.getByText('Bluetooth access is off')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toHaveCount(2);
  });

  test('Stations explains the denial and still lists stations', async ({ app, backend, page }) => {
    await backend.createStation({ name: 'Harbor Library' });
    await app.openTab('Stations');

    await expect(page.getByText('Location access is off')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await expect(page.getByTestId('station-row')).toContainText('Harbor Library');
  });

  test('notification settings explain the denial with a Settings link', async ({ app, page }) => {
    await app.navigate('NotificationSettings');

    await expect(page.getByText('Notifications are off for Jaeda')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('a station result arrives in the app, without a notification', async ({
    app,
    member,
    page,
    station,
  }) => {
    await app.openTab('Results');
    await page.getByText('No results yet').waitFor();

    await station.uploadFor(member, createItems({ systolic: 150, diastolic: 95 }));

    await expect(page.getByTestId('results-screen')).toContainText('Blood pressure 150/95');
    expect(await page.evaluate(() => window.jaeda.standIns.notifications.displayed)).toEqual([]);
  });

  test('a glass of water is saved', async ({ app, member, page }) => {
    await app.openTab('Missions');

    await page.getByTestId('mission-water').getByRole('button', { name: '+1 glass' }).click();

    await expect.poll(async () => (await member.api.get('/missions')).waterTapCount).toBe(1);
  });
});
