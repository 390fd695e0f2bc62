import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/services/api/types';
import { createError, createPage, findById, type Handlers } from '../handler';
import type { Member, State } from '../state';

type Redemption = Schemas['Redemption'];

export function addPointEntry(
  member: Member,
  entry: Omit<Schemas['PointEntry'], 'id' | 'createdAt'>,
): void {
  member.pointEntries.unshift({ ...entry, id: randomUUID(), createdAt: new Date().toISOString() });
  member.user.pointsBalance += entry.delta;
}

export function findRequestedRedemption(member: Member, id: string): Redemption {
  const redemption = findById(member.redemptions, id);
  if (redemption.status !== 'requested') {
    throw createError(409, 'redemption_not_pending', `redemption ${id} is ${redemption.status}`);
  }
  return redemption;
}

export function cancelRedemption(state: State, member: Member, id: string): Redemption {
  const redemption = findRequestedRedemption(member, id);
  redemption.status = 'cancelled';
  redemption.cancelledAt = new Date().toISOString();
  findById(state.gifts, redemption.giftId).stock += 1;
  addPointEntry(member, {
    delta: redemption.cost,
    reason: 'refund',
    refId: id,
    title: redemption.giftName,
  });
  return redemption;
}

export const rewardHandlers: Handlers = {
  listPointEntries: ({ member: { pointEntries, user } }) => ({
    ...createPage(pointEntries),
    pointsBalance: user.pointsBalance,
    earnedThisWeek: pointEntries
      .filter(({ reason }) => reason === 'mission')
      .reduce((total, { delta }) => total + delta, 0),
  }),

  listGifts: ({ state }) =>
    createPage(
      state.gifts.filter(({ active }) => active).sort((first, second) => first.cost - second.cost),
    ),

  listRedemptions: ({ member }) => createPage(member.redemptions),

  createRedemption({ state, member }, { body: { id, giftId } }) {
    const gift = findById(state.gifts, giftId);
    if (gift.stock === 0) {
      throw createError(409, 'gift_out_of_stock', `gift ${giftId} has stock 0`);
    }
    if (member.user.pointsBalance < gift.cost) {
      throw createError(409, 'balance_insufficient', `pointsBalance is below cost ${gift.cost}`);
    }
    const redemption: Redemption = {
      id,
      giftId,
      giftName: gift.name,
      giftCategory: gift.category,
      cost: gift.cost,
      status: 'requested',
      fulfillmentNote: null,
      createdAt: new Date().toISOString(),
      fulfilledAt: null,
      cancelledAt: null,
    };
    gift.stock -= 1;
    member.redemptions.unshift(redemption);
    addPointEntry(member, { delta: -gift.cost, reason: 'redemption', refId: id, title: gift.name });
    return redemption;
  },

  getRedemption: ({ member }, { path }) => findById(member.redemptions, path.id),

  cancelRedemption: ({ state, member }, { path }) => cancelRedemption(state, member, path.id),
};
