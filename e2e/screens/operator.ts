import type { Page } from '@playwright/test';
import { generateStations } from '../../dev/seed/stations';
import type { RootStackParamList } from '../../src/navigation/routes';
import type { AppDriver } from '../support/AppDriver';
import { createItems, READINGS, type TestAccount } from '../support/fixtures';
import { requestGift } from '../support/redemptions';
import { defineScenarios, type Scenario } from '../support/scenarios';

type Context = Pick<Parameters<Scenario>[0], 'page' | 'app' | 'backend' | 'member'>;

const CINEMA_TICKET = {
  name: { ko: '영화 관람권', en: 'Cinema ticket' },
  category: 'culture',
  cost: 6000,
} as const;

async function openRoute(
  app: AppDriver,
  operator: TestAccount,
  name: keyof RootStackParamList,
): Promise<void> {
  await app.open(operator);
  await app.navigate(name);
}

async function waitForText(page: Page, text: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
}

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function openQueue({ page, app, backend, member }: Context): Promise<void> {
  await requestGift(backend, member);
  await requestGift(backend, member, CINEMA_TICKET);
  await openRoute(app, await backend.getOperator(), 'OperatorRedemptions');
  await waitForText(page, app.t('operator:redemptions.cancel.action'));
}

async function openStationForm({ page, app, backend, member }: Context): Promise<void> {
  const station = await backend.createStation();
  await station.uploadFor(member, createItems(READINGS.checkup));
  await openRoute(app, await backend.getOperator(), 'OperatorStations');
  await pressButton(page, app.t('operator:active'));
  await waitForText(page, app.t('operator:stations.lastUpload'));
}

export const scenarios = defineScenarios({
  console: async ({ page, app, backend, member, operator }) => {
    await requestGift(backend, member);
    await openRoute(app, operator, 'OperatorConsole');
    await waitForText(page, app.t('operator:console.waiting', { total: 1 }));
  },

  queue: async ({ page, app, backend, member }) => {
    await openQueue({ page, app, backend, member });
  },

  'queue-empty': async ({ page, app, operator }) => {
    await openRoute(app, operator, 'OperatorRedemptions');
    await waitForText(page, app.t('operator:redemptions.empty.requested.message'));
  },

  'queue-fulfil': async ({ page, app, backend, member }) => {
    await openQueue({ page, app, backend, member });
    await pressButton(page, app.t('operator:redemptions.fulfill.action'));
    await page.getByLabel(app.t('operator:redemptions.fulfill.note')).fill('8809-1204-5531');
  },

  'queue-cancel': async ({ page, app, backend, member }) => {
    await openQueue({ page, app, backend, member });
    await pressButton(page, app.t('operator:redemptions.cancel.action'));
    await waitForText(page, app.t('operator:redemptions.cancel.title'));
  },

  'queue-fulfilled': async ({ page, app, backend, member, operator }) => {
    const { id } = await requestGift(backend, member, CINEMA_TICKET);
    await operator.api.post('/operator/redemptions/{id}/fulfill', {
      path: { id },
      body: { fulfillmentNote: '8809-1204-5531' },
    });
    await openRoute(app, operator, 'OperatorRedemptions');
    await page.getByRole('tab', { name: app.t('operator:redemptions.statuses.fulfilled') }).click();
    await waitForText(page, '8809-1204-5531');
  },

  stations: async ({ page, app, backend, member, operator, station }) => {
    await station.uploadFor(member, createItems(READINGS.checkup));
    for (const [index, body] of generateStations(8).slice(3).entries()) {
      await backend.createStation({ ...body, active: index !== 0 });
    }
    await openRoute(app, operator, 'OperatorStations');
    await waitForText(page, app.t('operator:stations.noUploads'));
  },

  'stations-error': async ({ page, app, operator }) => {
    await page.route('**/operator/stations', route => route.abort());
    await openRoute(app, operator, 'OperatorStations');
    await waitForText(page, app.t('common:retry'));
  },

  'stations-offline': async ({ page, app, operator }) => {
    await app.open(operator);
    await app.setOnline(false);
    await app.navigate('OperatorStations');
    await waitForText(page, app.t('common:offline.title'));
  },

  'station-form': async ({ page, app, backend, member }) => {
    await openStationForm({ page, app, backend, member });
  },

  'station-form-invalid': async ({ page, app, operator }) => {
    await openRoute(app, operator, 'OperatorStationForm');
    await pressButton(page, app.t('common:save'));
    await waitForText(page, app.t('operator:validation.metrics'));
  },

  'station-key': async ({ page, app, backend, member }) => {
    await openStationForm({ page, app, backend, member });
    await pressButton(page, app.t('operator:key.rotate.action'));
    await pressButton(page, app.t('operator:key.rotate.confirm'));
    await page.getByTestId('station-key').waitFor();
  },

  'station-deactivation': async ({ page, app, backend, member }) => {
    await openStationForm({ page, app, backend, member });
    await page.getByRole('switch').click();
    await pressButton(page, app.t('common:save'));
    await waitForText(page, app.t('operator:deactivation.title'));
  },

  missions: async ({ page, app, backend, member, operator }) => {
    await backend.createMission();
    await backend.createMission({
      title: { ko: '물 8잔 마시기', en: 'Drink 8 glasses' },
      kind: 'water',
      target: 8,
    });
    await backend.grantPoints(member, 200);
    await openRoute(app, operator, 'OperatorMissions');
    await waitForText(page, app.t('operator:inactive'));
  },

  'mission-form': async ({ page, app, operator }) => {
    await openRoute(app, operator, 'OperatorMissionForm');
    await waitForText(page, app.t('operator:missions.fixedFields'));
  },

  gifts: async ({ page, app, backend, operator }) => {
    await backend.createGift();
    await backend.createGift({ ...CINEMA_TICKET, stock: 0 });
    await openRoute(app, operator, 'OperatorGifts');
    await waitForText(page, app.t('operator:gifts.soldOut'));
  },

  'gifts-empty': async ({ page, app, operator }) => {
    await openRoute(app, operator, 'OperatorGifts');
    await waitForText(page, app.t('operator:gifts.emptyTitle'));
  },

  'gift-form': async ({ page, app, backend, operator }) => {
    const gift = await backend.createGift();
    await app.open(operator);
    await app.navigate('OperatorGiftForm', { gift });
    await waitForText(page, app.t('operator:gifts.quantityHint'));
  },

  'audit-log': async ({ page, app, backend, member, operator }) => {
    await requestGift(backend, member);
    await openRoute(app, operator, 'OperatorAuditLog');
    await waitForText(page, app.t('operator:audit.actions.gift.created'));
  },
});
