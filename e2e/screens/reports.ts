import { createItems, READINGS } from '../support/fixtures';
import { createReport } from '../support/reports';
import { failRequests, saveSession, stallRequests, subtractDays } from '../support/results';
import { defineScenarios, type ScenarioContext } from '../support/scenarios';

async function openReportScreen({ app, page, member }: ScenarioContext): Promise<void> {
  await app.open(member);
  await app.navigate('Report');
  await page.getByText(app.t('reports:privacy')).waitFor();
}

async function openWithLinks(context: ScenarioContext): Promise<void> {
  await saveSession(context.member, READINGS.high);
  await createReport(context.member, 12);
  await createReport(context.member, 3);
  await openReportScreen(context);
}

async function openLink({ app, page, member }: ScenarioContext): Promise<void> {
  await app.open(member);
  await app.navigate('ReportLink', { report: await createReport(member) });
  await page.getByTestId('report-link').waitFor();
}

async function openExportSheet({ app, page, member }: ScenarioContext): Promise<void> {
  await app.open(member);
  await app.navigate('Settings');
  await page.getByRole('button', { name: app.t('reports:export.title') }).click();
  await page.getByText(app.t('reports:export.message')).waitFor();
}

async function saveHistory({ member, station }: ScenarioContext): Promise<void> {
  for (let month = 0; month < 6; month++) {
    const values = {
      ...READINGS.checkup,
      systolic: 146 - month * 4,
      diastolic: 93 - month * 3,
      weight: 69.4 + month * 0.5,
      glucose: 94 + (month % 3) * 6,
    };
    await station.uploadFor(member, createItems(values), {
      measuredAt: subtractDays(month * 30 + 2),
    });
    await saveSession(
      member,
      { systolic: 132 - month * 3, diastolic: 84 - month * 2 },
      subtractDays(month * 30 + 16.5),
    );
  }
}

export const scenarios = defineScenarios({
  create: async context => {
    await saveSession(context.member, READINGS.high);
    await openReportScreen(context);
  },
  'no-results': async context => {
    await openReportScreen(context);
    await context.page.getByText(context.app.t('reports:noResults.message')).waitFor();
  },
  'active-links': openWithLinks,
  'offline-with-links': async context => {
    await openWithLinks(context);
    await context.app.setOnline(false);
  },
  offline: async ({ app, page, member }) => {
    await app.open(member);
    await app.setOnline(false);
    await app.navigate('Report');
    await page.getByText(app.t('common:offline.title')).last().waitFor();
  },
  loading: async ({ app, page, member }) => {
    await stallRequests(page, '**/api/reports');
    await app.open(member);
    await app.navigate('Report');
  },
  error: async ({ app, page, member }) => {
    await failRequests(page, '**/api/reports');
    await app.open(member);
    await app.navigate('Report');
    await page.getByText('service_unavailable').waitFor();
  },
  'create-failed': async context => {
    const { app, page } = context;
    await openWithLinks(context);
    await failRequests(page, '**/api/reports');
    await page.getByRole('button', { name: app.t('reports:create') }).click();
    await page.getByText('service_unavailable').waitFor();
    await page.getByText(app.t('common:offline.unreachable')).last().waitFor();
  },
  link: openLink,
  'link-revoke': async context => {
    const { app, page } = context;
    await openLink(context);
    await page.getByRole('button', { name: app.t('reports:revoke.action') }).click();
    await page.getByText(app.t('reports:revoke.title')).waitFor();
  },
  'link-expired': async ({ app, page, member }) => {
    const report = { ...(await createReport(member)), expiresAt: subtractDays(1).toISOString() };
    await app.open(member);
    await app.navigate('ReportLink', { report });
    await page.getByText(app.t('reports:expired.title')).waitFor();
  },
  export: openExportSheet,
  'export-failed': async context => {
    const { app, page } = context;
    await failRequests(page, '**/api/exports');
    await openExportSheet(context);
    await page.getByText(app.t('reports:export.csv.title')).click();
    await page.getByText('service_unavailable').waitFor();
  },
  page: async context => {
    await saveHistory(context);
    await context.page.goto((await createReport(context.member)).url);
  },
  'page-empty': async ({ page, member }) => {
    await page.goto((await createReport(member)).url);
  },
  'page-unavailable': async ({ page, member }) => {
    const { id, url } = await createReport(member);
    await member.api.delete('/reports/{id}', { path: { id } });
    await page.goto(url);
  },
});
