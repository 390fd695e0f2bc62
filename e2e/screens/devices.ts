import { openWithDevices, saveWeight, SIMULATED_DEVICES, stepOnScale } from '../support/devices';
import { defineScenarios } from '../support/scenarios';

export const scenarios = defineScenarios({
  unpaired: async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('Devices');
    await page.getByText(app.t('devices:band.find')).waitFor();
  },
  paired: async ({ app, page, member }) => {
    await openWithDevices(app, member, ['band', 'scale']);
    await page.evaluate(() => window.jaeda.standIns.healthStore.addSteps(1_500));
    await app.navigate('Devices');
    await page.getByText('82%').waitFor();
    await page.getByRole('switch').click();
    await page.getByText(app.t('devices:syncing')).waitFor({ state: 'hidden' });
  },
  scanning: async ({ app, page, member }) => {
    await openWithDevices(app, member, ['band']);
    await app.navigate('Devices');
    await page.getByText(app.t('devices:scale.find')).click();
    await page.getByText(SIMULATED_DEVICES.scale.name).waitFor();
  },
  'nothing-found': async ({ app, page, member }) => {
    await page.clock.install();
    await app.open(member);
    await page.evaluate(() => window.jaeda.standIns.bluetooth.band.setInRange(false));
    await app.navigate('Devices');
    await page.getByText(app.t('devices:band.find')).click();
    await page.getByText(app.t('devices:band.scanning')).waitFor();
    await page.clock.fastForward(20_000);
    await page.getByText(app.t('devices:band.notFound')).waitFor();
  },
  'connection-lost-and-pair-again': async ({ app, page, member }) => {
    await member.api.post('/devices', {
      body: {
        kind: 'scale',
        bleId: 'id-on-another-phone',
        name: 'Premium Body Composition Scale BF-1200 Pro',
      },
    });
    await openWithDevices(app, member, ['band']);
    await app.navigate('Devices');
    await page.getByText('82%').waitFor();
    await page.evaluate(() => window.jaeda.standIns.bluetooth.band.setInRange(false));
    await page.getByText(app.t('devices:band.lostTitle')).waitFor();
  },
  'bluetooth-off-and-update-required': async ({ app, page, member }) => {
    await openWithDevices(app, member, ['band']);
    await page.evaluate(() => {
      window.jaeda.standIns.bluetooth.setState('off');
      window.jaeda.standIns.healthStore.availability = 'updateRequired';
    });
    await app.navigate('Devices');
    await page.getByText(app.t('devices:healthStore.updateTitle')).waitFor();
  },
  'permissions-denied': async ({ app, page, member }) => {
    await app.setPermission('bluetooth', 'blocked');
    await app.open(member);
    await page.evaluate(() => (window.jaeda.standIns.healthStore.isAccessAllowed = false));
    await app.navigate('Devices');
    await page.getByRole('switch').click();
    await page.getByText(app.t('devices:healthStore.deniedTitle')).waitFor();
  },
  'offline-and-apple-health-empty': async ({ app, page, member }) => {
    await member.api.post('/devices', { body: SIMULATED_DEVICES.band });
    await app.open(member);
    await page.evaluate(() => (window.jaeda.standIns.healthStore.provider = 'healthKit'));
    await app.navigate('Devices');
    await page.getByText(app.t('devices:bluetooth.requestTitle')).waitFor();
    await app.setOnline(false);
    await page.getByRole('switch').click();
    await page.getByText(app.t('devices:healthStore.emptyTitle')).waitFor();
  },
  loading: async ({ app, page, member, backend }) => {
    await page.route(`${backend.apiUrl}/devices`, () => {});
    await app.open(member);
    await app.navigate('Devices');
    await page.getByText(app.t('devices:priorityNote')).waitFor();
  },
  unpair: async ({ app, page, member }) => {
    await openWithDevices(app, member, ['band']);
    await app.navigate('Devices');
    await page.getByText(app.t('devices:unpair')).click();
    await page.getByText(app.t('devices:unpairMessage')).waitFor();
  },
  'is-this-you': async ({ app, page, member }) => {
    await saveWeight(member, 71.2);
    await openWithDevices(app, member, ['scale']);
    await stepOnScale(page, 54.6);
    await page.getByText(app.t('devices:weighIn.title')).waitFor();
  },
});
