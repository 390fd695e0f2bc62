import { createItems, READINGS } from '../support/fixtures';
import { failRequests, saveSession, stallRequests, uploadActivity } from '../support/results';
import { defineScenarios, type ScenarioContext } from '../support/scenarios';

async function openFullHome({
  app,
  page,
  member,
  station,
  backend,
}: ScenarioContext): Promise<void> {
  await backend.grantPoints(member, 2450);
  await backend.createMission();
  await backend.createMission({
    title: { ko: '물 8잔 마시기', en: 'Drink 8 glasses' },
    kind: 'water',
    target: 8,
    points: 50,
  });
  await station.uploadFor(member, createItems(READINGS.checkup));
  await uploadActivity(member, { stepCount: 7240, sleepMinutes: 441 });
  await app.open(member);
  await page.getByTestId('health-index').waitFor();
}

export const scenarios = defineScenarios({
  full: openFullHome,
  empty: async ({ app, page, member }) => {
    await app.open(member);
    await page.getByText(app.t('home:score.emptyTitle')).waitFor();
  },
  'not-enough-data': async ({ app, page, member }) => {
    await saveSession(member, { weight: 71.2, height: 172 });
    await app.open(member);
    await page.getByText(app.t('home:score.seeMissing')).waitFor();
  },
  offline: async context => {
    await openFullHome(context);
    await context.app.setOnline(false);
  },
  'offline-without-cache': async ({ app, page, member }) => {
    await stallRequests(page, '**/api/home');
    await app.open(member);
    await app.setOnline(false);
    await page.getByText(app.t('common:offline.title')).waitFor();
  },
  loading: async ({ app, page, member }) => {
    await stallRequests(page, '**/api/home');
    await app.open(member);
  },
  error: async ({ app, page, member }) => {
    await failRequests(page, '**/api/home');
    await app.open(member);
    await page.getByText('service_unavailable').waitFor();
  },
  breakdown: async ({ app, page, member }) => {
    await saveSession(member, { ...READINGS.checkup, ...READINGS.high });
    await uploadActivity(member, { stepCount: 10_480, sleepMinutes: 331 });
    await app.open(member);
    await app.navigate('ScoreBreakdown');
    await page.getByTestId('improvement-card').waitFor();
  },
  'breakdown-incomplete': async ({ app, page, member }) => {
    await saveSession(member, { weight: 71.2 });
    await app.open(member);
    await app.navigate('ScoreBreakdown');
    await page.getByText(app.t('home:breakdown.missing')).waitFor();
  },
});
