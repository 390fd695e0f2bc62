import { createItems, READINGS } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/results';
import { defineScenarios, type ScenarioContext } from '../support/scenarios';

async function openCode({ app, page, member }: ScenarioContext): Promise<void> {
  await app.open(member);
  await app.navigate('MemberCode');
  await page.getByTestId('member-code').waitFor();
}

export const scenarios = defineScenarios({
  code: openCode,
  'result-arrived': async context => {
    const { app, page, member, station } = context;
    await openCode(context);
    await station.uploadFor(member, createItems(READINGS.high));
    await page.getByText(app.t('memberCode:viewResult')).waitFor();
  },
  'offline-with-code': async context => {
    await openCode(context);
    await context.app.setOnline(false);
  },
  offline: async ({ app, page, member }) => {
    await app.open(member);
    await app.setOnline(false);
    await app.navigate('MemberCode');
    await page.getByText(app.t('memberCode:offline.title')).waitFor();
  },
  loading: async ({ app, page, member }) => {
    await stallRequests(page, '**/api/member-codes');
    await app.open(member);
    await app.navigate('MemberCode');
  },
  error: async ({ app, page, member }) => {
    await failRequests(page, '**/api/member-codes');
    await app.open(member);
    await app.navigate('MemberCode');
    await page.getByText('service_unavailable').waitFor();
  },
});
