import { generateStations } from '../../dev/seed/stations';
import type { RootStackParamList } from '../../src/navigation/routes';
import { createItems, READINGS } from '../support/fixtures';
import { requestGift } from '../support/redemptions';
import { defineScenarios, type Scenario } from '../support/scenarios';

type Context = Parameters<Scenario>[0];

const CINEMA_TICKET = {
  name: { ko: '영화 관람권', en: 'Cinema ticket' },
  category: 'culture',
  cost: 6000,
} as const;

async function openRoute(
  { app, operator }: Context,
  name: keyof RootStackParamList,
): Promise<void> {
  await app.open(operator);
  await app.navigate(name);
}

async function waitForText({ page }: Context, text: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
}

async function pressButton({ page }: Context, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function openQueue(context: Context): Promise<void> {
  await requestGift(context.backend, context.member);
  await requestGift(context.backend, context.member, CINEMA_TICKET);
  await openRoute(context, 'OperatorRedemptions');
  await waitForText(context, context.app.t('operator:redemptions.cancel.action'));
}

async function openStationForm(context: Context): Promise<void> {
  await context.station.uploadFor(context.member, createItems(READINGS.checkup));
  await openRoute(context, 'OperatorStations');
  await pressButton(context, context.app.t('operator:active'));
  await waitForText(context, context.app.t('operator:stations.lastUpload'));
}

export const scenarios = defineScenarios({
  console: async context => {
    await requestGift(context.backend, context.member);
    await openRoute(context, 'OperatorConsole');
    await waitForText(context, context.app.t('operator:console.waiting', { total: 1 }));
  },

  queue: openQueue,

  'queue-empty': async context => {
    await openRoute(context, 'OperatorRedemptions');
    await waitForText(context, context.app.t('operator:redemptions.empty.requested.message'));
  },

  'queue-fulfil': async context => {
    await openQueue(context);
    await pressButton(context, context.app.t('operator:redemptions.fulfill.action'));
    await context.page
      .getByLabel(context.app.t('operator:redemptions.fulfill.note'))
      .fill('8809-1204-5531');
  },

  'queue-cancel': async context => {
    await openQueue(context);
    await pressButton(context, context.app.t('operator:redemptions.cancel.action'));
    await waitForText(context, context.app.t('operator:redemptions.cancel.title'));
  },

  'queue-fulfilled': async context => {
    const { page, app, operator, backend, member } = context;
    const { id } = await requestGift(backend, member, CINEMA_TICKET);
    await operator.api.post('/operator/redemptions/{id}/fulfill', {
      path: { id },
      body: { fulfillmentNote: '8809-1204-5531' },
    });
    await openRoute(context, 'OperatorRedemptions');
    await page.getByRole('tab', { name: app.t('operator:redemptions.statuses.fulfilled') }).click();
    await waitForText(context, '8809-1204-5531');
  },

  stations: async context => {
    await context.station.uploadFor(context.member, createItems(READINGS.checkup));
    for (const [index, station] of generateStations(8).slice(3).entries()) {
      await context.backend.createStation({ ...station, active: index !== 0 });
    }
    await openRoute(context, 'OperatorStations');
    await waitForText(context, context.app.t('operator:stations.noUploads'));
  },

  'stations-error': async context => {
    await context.page.route('**/operator/stations', route => route.abort());
    await openRoute(context, 'OperatorStations');
    await waitForText(context, context.app.t('common:retry'));
  },

  'stations-offline': async context => {
    await context.app.open(context.operator);
    await context.app.setOnline(false);
    await context.app.navigate('OperatorStations');
    await waitForText(context, context.app.t('common:offline.title'));
  },

  'station-form': openStationForm,

  'station-form-invalid': async context => {
    await openRoute(context, 'OperatorStationForm');
    await pressButton(context, context.app.t('common:save'));
    await waitForText(context, context.app.t('operator:validation.metrics'));
  },

  'station-key': async context => {
    await openStationForm(context);
    await pressButton(context, context.app.t('operator:key.rotate.action'));
    await pressButton(context, context.app.t('operator:key.rotate.confirm'));
    await context.page.getByTestId('station-key').waitFor();
  },

  'station-deactivation': async context => {
    await openStationForm(context);
    await context.page.getByRole('switch').click();
    await pressButton(context, context.app.t('common:save'));
    await waitForText(context, context.app.t('operator:deactivation.title'));
  },

  missions: async context => {
    const { backend } = context;
    await backend.createMission();
    await backend.createMission({
      title: { ko: '물 8잔 마시기', en: 'Drink 8 glasses' },
      kind: 'water',
      target: 8,
    });
    await backend.grantPoints(context.member, 200);
    await openRoute(context, 'OperatorMissions');
    await waitForText(context, context.app.t('operator:inactive'));
  },

  'mission-form': async context => {
    await openRoute(context, 'OperatorMissionForm');
    await waitForText(context, context.app.t('operator:missions.fixedFields'));
  },

  gifts: async context => {
    await context.backend.createGift();
    await context.backend.createGift({ ...CINEMA_TICKET, stock: 0 });
    await openRoute(context, 'OperatorGifts');
    await waitForText(context, context.app.t('operator:gifts.soldOut'));
  },

  'gifts-empty': async context => {
    await openRoute(context, 'OperatorGifts');
    await waitForText(context, context.app.t('operator:gifts.emptyTitle'));
  },

  'gift-form': async context => {
    const gift = await context.backend.createGift();
    await context.app.open(context.operator);
    await context.app.navigate('OperatorGiftForm', { gift });
    await waitForText(context, context.app.t('operator:gifts.quantityHint'));
  },

  'audit-log': async context => {
    await requestGift(context.backend, context.member);
    await openRoute(context, 'OperatorAuditLog');
    await waitForText(context, context.app.t('operator:audit.actions.gift.created'));
  },
});
