import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';
import type { TestAccount } from './fixtures';

export function createReport(
  member: TestAccount,
  months: Schemas['MonthCount'] = 6,
): Promise<Schemas['Report']> {
  return member.api.post('/reports', { body: { months } });
}

/** Resolves to the first URL that the app has asked the phone to open. */
export async function waitForOpenedUrl(page: Page): Promise<string> {
  const url = await page.waitForFunction(() => window.jaeda.standIns.links.openedUrls[0]);
  return (await url.jsonValue())!;
}
