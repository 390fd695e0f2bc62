import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createItems, type MeasurementValues } from '../../dev/station/readings';
import type { TestAccount } from './fixtures';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const SEOUL_OFFSET_MS = 9 * HOUR_MS;
const LIGHT_SLEEP = 1;

export function subtractDays(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

/** Resolves to the measurement session's id. */
export async function saveSession(
  member: TestAccount,
  values: MeasurementValues,
  measuredAt = new Date(),
  source: 'manual' | 'scale' = 'manual',
): Promise<string> {
  const session = await member.api.post('/measurement-sessions', {
    body: {
      id: randomUUID(),
      source,
      measuredAt: measuredAt.toISOString(),
      items: createItems(values),
    },
  });
  return session.id;
}

/** Uploads `stepCount` for yesterday and today, one night's sleep, and a heart rate of 68. */
export async function uploadActivity(
  member: TestAccount,
  { stepCount, sleepMinutes }: { stepCount: number; sleepMinutes: number },
): Promise<void> {
  const now = Date.now();
  const midnight = now - ((now + SEOUL_OFFSET_MS) % DAY_MS);
  const bedtime = midnight - 25 * HOUR_MS;
  const samples = [
    {
      type: 'steps',
      start: midnight - 14 * HOUR_MS,
      end: midnight - 12 * HOUR_MS,
      value: stepCount,
    },
    { type: 'steps', start: midnight, end: now + MINUTE_MS, value: stepCount },
    {
      type: 'sleepStage',
      start: bedtime,
      end: bedtime + sleepMinutes * MINUTE_MS,
      value: LIGHT_SLEEP,
    },
    { type: 'heartRate', start: now, end: now, value: 68 },
  ] as const;
  await member.api.post('/device-samples', {
    body: {
      samples: samples.map(sample => ({
        ...sample,
        start: new Date(sample.start).toISOString(),
        end: new Date(sample.end).toISOString(),
        origin: 'band',
      })),
    },
  });
}

/** Answers the requests that match `urlPattern` with 503. */
export async function failRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, route =>
    route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', message: 'database is unreachable' },
    }),
  );
}

/** Leaves the requests that match `urlPattern` unanswered. */
export async function stallRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, () => {});
}
