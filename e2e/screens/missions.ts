import { CELEBRATION_DURATION_MS } from '../../src/features/missions/store/celebrationStore';
import { STRETCH_MISSION, tapWater, WATER_MISSION } from '../support/missions';
import { failRequests, stallRequests, subtractDays, uploadActivity } from '../support/results';
import { defineScenarios, type ScenarioContext } from '../support/scenarios';

async function openMissions({ app, member }: ScenarioContext): Promise<void> {
  await app.open(member);
  await app.openTab('Missions');
}

async function openActiveMissions(context: ScenarioContext, glassCount: number): Promise<void> {
  const { page, member, backend } = context;
  await backend.createMission();
  await backend.createMission(WATER_MISSION);
  await backend.createMission(STRETCH_MISSION);
  // Periods that ended before the account or the mission existed do not count.
  await backend.query(`UPDATE users SET created_at = now() - interval '9 days'`);
  await backend.query(
    `UPDATE missions SET effective_at = now() - interval '9 days' WHERE kind = 'water'`,
  );
  await tapWater(member, 8, subtractDays(1));
  await tapWater(member, glassCount);
  await uploadActivity(member, { stepCount: 7240, sleepMinutes: 441 });
  await openMissions(context);
  await page.getByTestId('streak-card').waitFor();
}

/** Drops the timer that ends the celebration. Pausing `page.clock` would also stop axe. */
async function suppressCelebrationTimer({ page }: ScenarioContext): Promise<void> {
  await page.evaluate(duration => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, self, args) => (args[1] === duration ? 0 : Reflect.apply(target, self, args)),
    });
  }, CELEBRATION_DURATION_MS);
}

export const scenarios = defineScenarios({
  active: context => openActiveMissions(context, 5),
  'water-completed': context => openActiveMissions(context, 8),
  claiming: async context => {
    await openActiveMissions(context, 5);
    await stallRequests(context.page, '**/api/missions/*/claims');
    await context.page.getByTestId('mission-steps').getByRole('button').click();
  },
  celebration: async context => {
    await openActiveMissions(context, 5);
    await suppressCelebrationTimer(context);
    await context.page.getByTestId('mission-steps').getByRole('button').click();
    await context.page.getByTestId('claim-celebration').waitFor();
  },
  claimed: async context => {
    await openActiveMissions(context, 5);
    await context.page.getByTestId('mission-steps').getByRole('button').click();
    await context.page.getByTestId('claim-celebration').waitFor();
    await context.page.getByTestId('claim-celebration').waitFor({ state: 'hidden' });
  },
  offline: async context => {
    await openActiveMissions(context, 3);
    await context.app.setOnline(false);
    await context.page
      .getByTestId('mission-water')
      .getByRole('button', { name: context.app.t('missions:addGlass') })
      .click({ clickCount: 2 });
  },
  'offline-without-cache': async context => {
    const { app, page } = context;
    await stallRequests(page, '**/api/{home,missions}');
    await openMissions(context);
    await app.setOnline(false);
    await page.getByTestId('missions-screen').getByText(app.t('common:offline.title')).waitFor();
  },
  empty: async context => {
    await openMissions(context);
    await context.page.getByText(context.app.t('missions:empty.title')).waitFor();
  },
  loading: async context => {
    await stallRequests(context.page, '**/api/{home,missions}');
    await openMissions(context);
  },
  error: async context => {
    await failRequests(context.page, '**/api/{home,missions}');
    await openMissions(context);
    await context.page.getByTestId('missions-screen').getByText('service_unavailable').waitFor();
  },
});
