import type { Schemas } from '../../src/services/api/types';

export function buildReport(overrides: Partial<Schemas['Report']> = {}): Schemas['Report'] {
  return {
    id: 'report-1',
    url: 'https://example.com/shared-reports/TOKEN',
    months: 6,
    createdAt: '2099-01-01T03:00:00Z',
    expiresAt: '2099-01-08T03:00:00Z',
    ...overrides,
  };
}
