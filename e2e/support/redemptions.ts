import { randomUUID } from 'node:crypto';
import type { TestAccount } from '../../dev/clients/accounts';
import type { Schemas } from '../../src/services/api/types';
import type { Backend } from './Backend';

/** Creates a gift, grants `member` exactly its cost, and has `member` redeem it. */
export async function requestGift(
  backend: Backend,
  member: TestAccount,
  overrides: Partial<Schemas['NewGift']> = {},
): Promise<Schemas['Redemption']> {
  const gift = await backend.createGift(overrides);
  await backend.grantPoints(member, gift.cost);
  return member.api.post('/redemptions', {
    body: { id: randomUUID(), giftId: gift.id, expectedCost: gift.cost },
  });
}
