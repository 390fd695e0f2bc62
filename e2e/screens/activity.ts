import { openWithDevices } from '../support/devices';
import { defineScenarios } from '../support/scenarios';

export const scenarios = defineScenarios({
  day: async ({ app, page, member }) => {
    await openWithDevices(app, member, ['band']);
    await app.navigate('Activity');
    await page.getByRole('button', { name: app.t('activity:period.previous.day') }).click();
    await page.getByTestId('sleep-chart').waitFor();
  },
  week: async ({ app, page, member }) => {
    await openWithDevices(app, member, ['band']);
    await app.navigate('Activity');
    await page.getByText(app.t('activity:period.week'), { exact: true }).click();
    await page.getByRole('button', { name: app.t('activity:period.previous.week') }).click();
    await page.getByTestId('sleep-chart').click();
  },
  'steps-only-offline': async ({ app, page, member }) => {
    const start = new Date(Date.now() - 1_000).toISOString();
    const end = new Date().toISOString();
    await member.api.post('/device-samples', {
      body: { samples: [{ type: 'steps', start, end, value: 2_480, origin: 'healthStore' }] },
    });
    await app.open(member);
    await app.navigate('Activity');
    await page.getByTestId('steps-chart').waitFor();
    await app.setOnline(false);
  },
  empty: async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('Activity');
    await page.getByText(app.t('activity:empty.action')).waitFor();
  },
  'offline-without-cache': async ({ app, page, member }) => {
    await app.open(member);
    await app.setOnline(false);
    await app.navigate('Activity');
    await page.getByText(app.t('common:offline.title')).last().waitFor();
  },
  loading: async ({ app, page, member }) => {
    await page.route('**/activity?*', () => {});
    await app.open(member);
    await app.navigate('Activity');
    await page.getByText(app.t('activity:title')).waitFor();
  },
  error: async ({ app, page, member }) => {
    await page.route('**/activity?*', route => route.abort());
    await app.open(member);
    await app.navigate('Activity');
    await page.getByRole('button', { name: app.t('common:retry') }).waitFor();
  },
});
