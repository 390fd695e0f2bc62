import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const GLUCOSE = { type: 'glucose', value: 92, unit: 'mg/dL' } as const;

function waitForPersistedText(page: Page, text: string): Promise<unknown> {
  return page.waitForFunction(expected => JSON.stringify(localStorage).includes(expected), text);
}

test.beforeEach(async ({ app, member, page, station }) => {
  await station.uploadFor(member, [GLUCOSE]);
  await app.open(member);
  await app.openTab('Results');
  await expect(page.getByRole('button', { name: 'City Hall Station' }).last()).toBeVisible();
  await waitForPersistedText(page, 'measurementSessions');
});

test('a warm start shows cached results before any response', async ({ app, page }) => {
  await page.route('**/api/**', () => undefined);

  await page.reload();
  await app.openTab('Results');

  await expect(page.getByRole('button', { name: 'City Hall Station' }).last()).toBeVisible();
});

test('an unreachable server leaves cached results under a banner', async ({ app, page }) => {
  await page.route('**/api/**', route => route.abort());

  await page.reload();
  await app.openTab('Results');

  await expect(page.getByText('Can’t reach the server. Showing saved data.').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'City Hall Station' }).last()).toBeVisible();
});

test('a result missed while offline is announced, and its notification opens it', async ({
  app,
  member,
  page,
  station,
}) => {
  await app.setOnline(false);
  const sessionId = await station.uploadFor(member, [{ ...GLUCOSE, value: 133 }]);
  await app.setOnline(true);

  const notification = await page.waitForFunction(
    id => window.jaeda.standIns.notifications.displayed.find(displayed => displayed.id === id),
    sessionId,
  );
  await notification.evaluate(displayed => window.jaeda.standIns.notifications.press(displayed!));

  await expect(page.getByText('This is not a diagnosis.')).toBeVisible();
});
