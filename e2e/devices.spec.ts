import { openWithDevices, pairDevice, saveWeight, stepOnScale } from './support/devices';
import { expect, test } from './support/fixtures';

test('pairing the band fills Home', async ({ page, app, member }) => {
  await app.open(member);
  await pairDevice(page, app, 'band');
  await app.openTab('Home');
  await page.evaluate(() => {
    const { band } = window.jaeda.standIns.bluetooth;
    band.restingBpm = 151;
    band.walk(100);
  });

  await expect(page.getByTestId('metric-steps')).toHaveAccessibleName(/^Steps, [\d,]{3,}$/);
  await expect(page.getByTestId('metric-heartRate')).toHaveAccessibleName(/, 15\d bpm$/);
  await expect(page.getByTestId('metric-sleep')).toHaveAccessibleName(/^Last sleep, [67]h/);
});

test('Home counts steps that the band and the phone both recorded once', async ({
  page,
  app,
  member,
}) => {
  await app.open(member);
  await page.evaluate(() => window.jaeda.standIns.bluetooth.band.eraseHistory());
  await pairDevice(page, app, 'band');
  await page.evaluate(() => {
    const { bluetooth, healthStore } = window.jaeda.standIns;
    bluetooth.band.walk(4_000);
    healthStore.addSteps(3_800);
  });
  const upload = page.waitForResponse(response =>
    /healthStore/.test(response.request().postData() ?? ''),
  );
  await page.getByRole('switch', { name: 'Health Connect' }).click();
  await upload;
  await app.openTab('Home');

  await expect(page.getByTestId('metric-steps')).toHaveAccessibleName('Steps, 4,000');
  expect((await member.api.get('/home')).stepCount).toBe(4_000);
});

test('Home shows the newest heart rate of the health store', async ({ page, app, member }) => {
  await app.open(member);
  await page.evaluate(() => {
    const { healthStore } = window.jaeda.standIns;
    for (let minutesAgo = 1_000; minutesAgo > 0; minutesAgo -= 1) {
      healthStore.addHeartRate(60, Date.now() - minutesAgo * 60_000);
    }
    healthStore.addHeartRate(88);
  });
  await app.navigate('Devices');
  await page.getByRole('switch', { name: 'Health Connect' }).click();
  await app.openTab('Home');

  await expect(page.getByTestId('metric-heartRate')).toHaveAccessibleName('Heart rate, 88 bpm');
});

test('pairing the band fills the charts', async ({ page, app, member }) => {
  await app.open(member);
  await pairDevice(page, app, 'band');
  await app.navigate('Activity');
  await page.getByRole('button', { name: 'Previous day' }).click();

  await expect(page.getByTestId('steps-chart')).toHaveAccessibleName(
    /08:00 – 09:00: [\d,]{3,} steps/,
  );
  await expect(page.getByTestId('sleep-chart')).toHaveAccessibleName(/to 06:52/);
  await expect(page.getByTestId('heart-rate-chart')).toHaveAccessibleName(/\d+ bpm/);
});

test('a walk with the band appears without a refresh', async ({ page, app, member }) => {
  await app.open(member);
  await page.evaluate(() => window.jaeda.standIns.bluetooth.band.eraseHistory());
  await pairDevice(page, app, 'band');
  await app.navigate('Activity');
  await page.evaluate(() => window.jaeda.standIns.bluetooth.band.walk(7_200));

  await expect(page.getByText('Goal reached')).toBeVisible();
});

test('touching a chart shows the value and its time', async ({ page, app, member }) => {
  await openWithDevices(app, member, ['band']);
  await app.navigate('Activity');
  await page.getByRole('button', { name: 'Previous day' }).click();
  await page.getByTestId('steps-chart').click({ position: { x: 2, y: 60 } });

  await expect(page.getByTestId('chart-tooltip')).toHaveText('0 steps00:00 – 01:00');
});

test('stepping on the scale adds one result', async ({ page, app, member }) => {
  await app.open(member);
  await pairDevice(page, app, 'scale');
  await stepOnScale(page, 71.2);
  await app.openTab('Results');

  await expect(page.getByRole('button', { name: /Home scale.*71\.2/ })).toHaveCount(1);
  expect((await member.api.get('/measurement-sessions')).items).toMatchObject([
    { source: 'scale' },
  ]);
});

test('an unexpected weight is saved after the member confirms it', async ({
  page,
  app,
  member,
}) => {
  await saveWeight(member, 71.2);
  await openWithDevices(app, member, ['scale']);
  await stepOnScale(page, 64);
  await page.getByRole('button', { name: 'Yes, save it' }).click();

  await expect
    .poll(async () =>
      (await member.api.get('/measurement-sessions')).items.map(item => item.source),
    )
    .toEqual(['scale', 'manual']);
});

test('denied Bluetooth is explained, and the health store still syncs', async ({
  page,
  app,
  member,
}) => {
  await app.setPermission('bluetooth', 'blocked');
  await app.open(member);
  await page.evaluate(() => window.jaeda.standIns.healthStore.addSteps(1_500));
  await app.navigate('Devices');

  await expect(page.getByText('Bluetooth access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect(await page.evaluate(() => window.jaeda.standIns.permissions.openSettingsCount)).toBe(1);

  await page.getByRole('switch', { name: 'Health Connect' }).click();
  await app.navigate('Activity');
  await expect(page.getByText('5,500 to go')).toBeVisible();
});

test('a denied health store is explained with a Settings link', async ({ page, app, member }) => {
  await app.open(member);
  await page.evaluate(() => (window.jaeda.standIns.healthStore.isAccessAllowed = false));
  await app.navigate('Devices');
  await page.getByRole('switch', { name: 'Health Connect' }).click();

  await expect(page.getByText('Health Connect access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect(await page.evaluate(() => window.jaeda.standIns.healthStore.openedPages)).toEqual([
    'settings',
  ]);
});

test('the preview controls operate the simulated devices', async ({ page, app, member }) => {
  await openWithDevices(app, member, ['scale']);
  await page.setViewportSize({ width: 1280, height: 1100 });
  await page.reload();
  await page.getByRole('button', { name: 'Step on the scale' }).click();

  await expect(page.frame('phone')!.getByText('Received 71.2 kg from your scale.')).toBeVisible();
});
