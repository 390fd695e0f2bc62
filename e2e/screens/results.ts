import { createItems, READINGS } from '../support/fixtures';
import { failRequests, saveSession, stallRequests, subtractDays } from '../support/results';
import { defineScenarios, type ScenarioContext } from '../support/scenarios';

const EARLIER_PRESSURES = [
  [128, 79],
  [131, 82],
  [127, 78],
  [135, 84],
  [133, 83],
  [141, 88],
  [138, 86],
];

async function openDetail(
  { app, page, member }: ScenarioContext,
  sessionId: string,
): Promise<void> {
  await app.open(member);
  await app.navigate('SessionDetail', { sessionId });
  await page.getByRole('tablist', { name: app.t('results:trend.period') }).waitFor();
}

async function openManualEntry({ app, page, member }: ScenarioContext): Promise<void> {
  await app.open(member);
  await app.navigate('ManualEntry');
  await page.getByText(app.t('results:entry.when')).waitFor();
}

export const scenarios = defineScenarios({
  list: async ({ app, page, member, station }) => {
    await station.uploadFor(member, createItems({ ...READINGS.checkup, ...READINGS.high }));
    await saveSession(member, { weight: 71.2, bodyFatPct: 19.4 }, subtractDays(4), 'scale');
    await saveSession(member, { systolic: 138, diastolic: 86 }, subtractDays(35));
    await station.uploadFor(
      member,
      createItems({ ...READINGS.checkup, weight: 66, totalChol: 184 }),
      { measuredAt: subtractDays(38) },
    );
    await app.open(member);
    await app.openTab('Results');
    await page.getByText(app.t('results:allNormal')).waitFor();
  },
  empty: async ({ app, page, member }) => {
    await app.open(member);
    await app.openTab('Results');
    await page.getByText(app.t('results:empty.title')).waitFor();
  },
  loading: async ({ app, page, member }) => {
    await stallRequests(page, '**/api/measurement-sessions?*');
    await app.open(member);
    await app.openTab('Results');
  },
  error: async ({ app, page, member }) => {
    await failRequests(page, '**/api/measurement-sessions?*');
    await app.open(member);
    await app.openTab('Results');
    await page.getByText('service_unavailable').waitFor();
  },
  'offline-without-cache': async ({ app, page, member }) => {
    await app.open(member);
    await app.setOnline(false);
    await app.openTab('Results');
    await page.getByTestId('results-screen').getByText(app.t('common:offline.title')).waitFor();
  },
  'detail-high': async context => {
    const { member, station } = context;
    for (const [index, [systolic, diastolic]] of EARLIER_PRESSURES.entries()) {
      await saveSession(
        member,
        { systolic, diastolic },
        subtractDays(23 * (EARLIER_PRESSURES.length - index)),
      );
    }
    const files = [new File(['%PDF-1.7\n'], 'body-composition.pdf')];
    await openDetail(
      context,
      await station.uploadFor(member, createItems({ ...READINGS.checkup, ...READINGS.high }), {
        files,
      }),
    );
  },
  'detail-urgent-one-point': async context => {
    await openDetail(context, await saveSession(context.member, READINGS.urgent));
  },
  'detail-two-points-touched': async context => {
    await saveSession(context.member, { glucose: 104 }, subtractDays(70));
    await openDetail(context, await saveSession(context.member, { glucose: 92 }));
    await context.page.getByTestId('trend-chart').click({ position: { x: 20, y: 80 } });
  },
  'detail-no-points': async context => {
    await openDetail(
      context,
      await saveSession(context.member, { waistCm: 84.5 }, subtractDays(400)),
    );
  },
  'detail-1000-points': async context => {
    const points = Array.from({ length: 1000 }, (_, index) => ({
      measuredAt: subtractDays((999 - index) * 0.18).toISOString(),
      value: 112 - index / 50 + 4 * Math.sin(index / 70) + ((index * 37) % 15) - 7,
      band: null,
    }));
    const json = { from: subtractDays(183), to: new Date(), unit: 'mg/dL', points };
    await context.page.route('**/api/trends/*', route => route.fulfill({ json }));
    await openDetail(context, await saveSession(context.member, { glucose: 92 }));
  },
  'detail-delete': async context => {
    await openDetail(context, await saveSession(context.member, READINGS.high));
    await context.page.getByLabel(context.app.t('results:delete.action')).click();
  },
  'detail-loading': async ({ app, page, member }) => {
    await stallRequests(page, '**/api/measurement-sessions/*');
    await app.open(member);
    await app.navigate('SessionDetail', { sessionId: crypto.randomUUID() });
  },
  'detail-deleted': async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('SessionDetail', { sessionId: crypto.randomUUID() });
    await page.getByText('not_found').waitFor();
  },
  'manual-entry': openManualEntry,
  'manual-entry-submitting': async context => {
    const { app, page } = context;
    await openManualEntry(context);
    await stallRequests(page, '**/api/measurement-sessions');
    await page.getByLabel(app.t('common:metrics.glucose')).fill('94');
    await page.getByRole('button', { name: app.t('common:save') }).click();
  },
  'manual-entry-errors': async context => {
    const { app, page } = context;
    await openManualEntry(context);
    await page.getByRole('tab', { name: app.t('results:entry.earlier') }).click();
    await page.getByLabel(app.t('common:metrics.systolic')).fill('128');
    await page.getByLabel(app.t('common:metrics.glucose')).fill('940');
    await page.getByRole('button', { name: app.t('common:save') }).click();
    await page.getByText(app.t('results:entry.errors.pair')).waitFor();
  },
});
