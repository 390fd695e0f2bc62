import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from '../clients/accounts';

// The server accepts taps and check-ins that are up to 7 days old.
const PAST_DAY_COUNT = 6;
const TODAY_WATER_TAP_COUNT = 5;

function createTap(daysAgo: number): Schemas['Tap'] {
  return { id: randomUUID(), tappedAt: subDays(new Date(), daysAgo).toISOString() };
}

/** Completes and claims the missions of the last days, and leaves today's in progress. */
export async function seedMissionProgress({ api }: TestAccount): Promise<void> {
  const { items: missions } = await api.get('/missions');
  const dailyMissions = missions.filter(({ isCurrent, period }) => isCurrent && period === 'daily');
  const waterTarget = dailyMissions.find(({ kind }) => kind === 'water')!.target;
  const customMissionId = dailyMissions.find(({ kind }) => kind === 'custom')!.id;

  for (let daysAgo = PAST_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    const tapCount = daysAgo === 0 ? TODAY_WATER_TAP_COUNT : waterTarget;
    for (let index = 0; index < tapCount; index++) {
      await api.post('/water-taps', { body: createTap(daysAgo) });
    }
    await api.post('/missions/{id}/check-ins', {
      path: { id: customMissionId },
      body: createTap(daysAgo),
    });
  }

  const { items } = await api.get('/missions');
  const claimable = items
    .filter(({ isCurrent, status }) => !isCurrent && status === 'completed')
    .sort((first, second) => first.periodStart.localeCompare(second.periodStart));
  for (const { id, periodStart } of claimable) {
    await api.post('/missions/{id}/claims', { path: { id }, body: { periodStart } });
  }
}

/** Leaves one redemption in each status. */
export async function seedRedemptions(member: TestAccount, operator: TestAccount): Promise<void> {
  const { items: gifts } = await member.api.get('/gifts');
  const [cheapest, secondCheapest] = gifts.sort((first, second) => first.cost - second.cost);

  function redeemGift(gift: Schemas['Gift']) {
    return member.api.post('/redemptions', {
      body: { id: randomUUID(), giftId: gift.id, expectedCost: gift.cost },
    });
  }

  const cancelled = await redeemGift(secondCheapest);
  await member.api.post('/redemptions/{id}/cancel', { path: { id: cancelled.id } });

  const fulfilled = await redeemGift(cheapest);
  await operator.api.post('/operator/redemptions/{id}/fulfill', {
    path: { id: fulfilled.id },
    body: { fulfillmentNote: 'JD-4821-7730-1956' },
  });

  await redeemGift(secondCheapest);
}
