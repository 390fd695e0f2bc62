import type { RewardsTab } from '../../src/navigation/routes';
import { requestGift } from '../support/redemptions';
import { failRequests, stallRequests } from '../support/results';
import { defineScenarios, type ScenarioContext } from '../support/scenarios';

const GIFTS = [
  { name: { ko: '아메리카노', en: 'Americano' }, category: 'cafe', cost: 1500, stock: 50 },
  { name: { ko: '편의점 상품권', en: 'Store voucher' }, category: 'store', cost: 2000, stock: 8 },
  { name: { ko: '헬스장 1일 이용권', en: 'Gym day pass' }, category: 'fitness', cost: 3000 },
  { name: { ko: '영화 관람권', en: 'Cinema ticket' }, category: 'culture', cost: 6000 },
  {
    name: { ko: '가정용 자동 전자 혈압계', en: 'Automatic home blood pressure monitor' },
    category: 'health',
    cost: 45000,
    stock: 0,
  },
] as const;

async function openRewards({ app, member }: ScenarioContext, tab: RewardsTab): Promise<void> {
  await app.open(member);
  await app.navigate('Rewards', { tab });
}

async function openCatalog(context: ScenarioContext, giftIndex?: number): Promise<void> {
  const { app, page, member, backend } = context;
  for (const gift of GIFTS) {
    await backend.createGift(gift);
  }
  await backend.grantPoints(member, 2450);
  await openRewards(context, 'gifts');
  await page.getByTestId('gift-card').first().waitFor();
  if (giftIndex !== undefined) {
    await page.getByText(GIFTS[giftIndex].name[app.language]).click();
    await page.getByTestId('confirm-sheet').waitFor();
  }
}

/** Creates one redemption of each status. */
async function createRedemptions({ member, backend }: ScenarioContext) {
  const { api } = await backend.getOperator();
  const cancelled = await requestGift(backend, member, GIFTS[2]);
  await member.api.post('/redemptions/{id}/cancel', { path: { id: cancelled.id } });
  const fulfilled = await requestGift(backend, member, GIFTS[1]);
  await api.post('/operator/redemptions/{id}/fulfill', {
    path: { id: fulfilled.id },
    body: { fulfillmentNote: '8801 2345 6789' },
  });
  return { cancelled, fulfilled, requested: await requestGift(backend, member, GIFTS[0]) };
}

async function openRedemption(
  context: ScenarioContext,
  status: 'requested' | 'fulfilled' | 'cancelled',
): Promise<void> {
  const { app, page, member } = context;
  const redemptions = await createRedemptions(context);
  await app.open(member);
  await app.navigate('RedemptionDetail', { redemptionId: redemptions[status].id });
  await page.getByText(app.t('rewards:detail.progress')).waitFor();
}

export const scenarios = defineScenarios({
  gifts: context => openCatalog(context),
  redeem: context => openCatalog(context, 0),
  'redeem-submitting': async context => {
    const { app, page } = context;
    await openCatalog(context, 0);
    await stallRequests(page, '**/api/redemptions');
    await page
      .getByRole('button', { name: app.t('rewards:redeem.confirm', { points: '1,500 P' }) })
      .click();
  },
  'redeem-insufficient': context => openCatalog(context, 2),
  redemptions: async context => {
    await createRedemptions(context);
    await openRewards(context, 'redemptions');
    await context.page.getByTestId('redemption-row').first().waitFor();
  },
  history: async context => {
    await createRedemptions(context);
    await openRewards(context, 'history');
    await context.page.getByTestId('point-entry-row').first().waitFor();
  },
  'history-empty': async context => {
    await openRewards(context, 'history');
    await context.page.getByText(context.app.t('rewards:empty.history.title')).waitFor();
  },
  'offline-without-cache': async ({ app, page, member }) => {
    await app.open(member);
    await app.setOnline(false);
    await app.navigate('Rewards');
    await page.getByText(app.t('common:offline.title')).last().waitFor();
  },
  loading: async context => {
    await stallRequests(context.page, '**/api/gifts');
    await openRewards(context, 'gifts');
  },
  error: async context => {
    await failRequests(context.page, '**/api/gifts');
    await openRewards(context, 'gifts');
    await context.page.getByText('service_unavailable').waitFor();
  },
  requested: context => openRedemption(context, 'requested'),
  fulfilled: context => openRedemption(context, 'fulfilled'),
  cancelled: context => openRedemption(context, 'cancelled'),
  'cancel-confirmation': async context => {
    await openRedemption(context, 'requested');
    await context.page
      .getByRole('button', { name: context.app.t('rewards:cancel.action') })
      .click();
    await context.page.getByTestId('confirm-sheet').waitFor();
  },
});
