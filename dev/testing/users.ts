import type { Schemas } from '../../src/services/api/types';

/** Returns a member who has completed onboarding. */
export function buildUser(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'member@example.com',
    role: 'member',
    memberNo: '10000001',
    birthDate: '1986-06-15',
    sex: 'm',
    heightCm: 172,
    language: 'en',
    timeZone: 'Asia/Seoul',
    disclaimerAcceptedAt: '2026-01-05T00:00:00Z',
    healthDataConsentAt: '2026-01-05T00:00:00Z',
    pointsBalance: 0,
    createdAt: '2026-01-05T00:00:00Z',
    ...overrides,
  };
}
