import { randomUUID } from 'node:crypto';
import type { TestAccount } from '../../dev/clients/accounts';

export const WATER_MISSION = {
  title: { ko: '물 8잔 마시기', en: 'Drink 8 glasses' },
  kind: 'water',
  target: 8,
  points: 50,
} as const;

export const STRETCH_MISSION = {
  title: { ko: '스트레칭 5번 하기', en: 'Stretch 5 times' },
  kind: 'custom',
  period: 'weekly',
  target: 5,
  points: 200,
} as const;

export async function tapWater(
  member: TestAccount,
  tapCount: number,
  tappedAt = new Date(),
): Promise<void> {
  for (let index = 0; index < tapCount; index++) {
    await member.api.post('/water-taps', {
      body: { id: randomUUID(), tappedAt: tappedAt.toISOString() },
    });
  }
}
