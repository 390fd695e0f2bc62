import { buildSession } from '../dev/testing/results';
import { createItems, expect, READINGS, test } from './support/fixtures';
import { saveSession, subtractDays } from './support/results';

test('acceptance check 2: station result arrives', async ({ app, page, member, station }) => {
  await app.open(member);
  await page.getByRole('tab', { name: 'Results' }).click();
  await page
    .getByTestId('results-screen')
    .getByRole('button', { name: 'Show member code' })
    .click();
  const shownCode = await page.getByTestId('member-code').innerText();

  await station.upload(shownCode.replace(' ', ''), createItems({ systolic: 150, diastolic: 95 }));

  await expect(page.getByText('Your result has arrived')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  const card = page.getByTestId('results-screen').getByTestId('session-card');
  await expect(card).toContainText('Blood pressure 150/95 · High');
  await expect(card).toContainText('Consult a doctor');
  await card.click();
  await expect(page.getByTestId('advice-notice')).toContainText('Consult a doctor');
  await expect(page.getByTestId('reading-bloodPressure')).toContainText('150/95mmHgHigh');
});

test('a result measured at 15:30 UTC on 9 January is listed under 10 January, 00:30', async ({
  app,
  page,
  member,
}) => {
  const items = [buildSession({ measuredAt: '2027-01-09T15:30:00Z' })];
  await page.route('**/api/measurement-sessions?*', route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.clock.install({ time: new Date('2027-01-20T00:00:00Z') });
  await app.open(member);
  await app.openTab('Results');

  await expect(page.getByTestId('results-screen')).toContainText('Sun, 10 Jan, 00:30');
});

test('a result belongs to the month of its local date', async ({ app, page, member }) => {
  await saveSession(member, { glucose: 92 }, new Date('2024-12-31T15:30:00Z'));
  await app.open(member);
  await app.openTab('Results');

  await expect(page.getByRole('heading', { name: 'January 2025' })).toBeVisible();
});

test('scrolling Results loads the later pages and renders only nearby rows', async ({
  app,
  page,
  member,
}) => {
  for (let dayCount = 0; dayCount < 60; dayCount += 1) {
    await saveSession(member, { totalChol: 100 + dayCount }, subtractDays(dayCount));
  }
  await app.open(member);
  await app.openTab('Results');
  const results = page.getByTestId('results-screen');
  await results.getByText('Total cholesterol 100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(results.getByText('Total cholesterol 159')).toBeVisible({ timeout: 300 });
  }).toPass();

  expect(await results.getByTestId('session-card').count()).toBeLessThan(30);
});

test('a manual entry with a decimal comma is saved and opens its detail', async ({
  app,
  page,
  member,
}) => {
  await app.open(member);
  await app.openTab('Results');
  await page.getByRole('button', { name: 'Enter a result' }).click();

  await page.getByLabel('Weight').fill('71,2');
  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByTestId('reading-weight')).toContainText('71.2kg');
  await expect(page.getByTestId('reading-bmi')).toContainText('24.1kg/m²Borderline');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('results-screen').getByTestId('session-card')).toHaveCount(1);
});

test('leaving manual entry with typed values asks first', async ({ app, page, member }) => {
  await app.open(member);
  await app.navigate('ManualEntry');
  await page.getByLabel('Weight').fill('71.2');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Weight')).toHaveValue('71.2');
});

test('deleting a result updates the health index', async ({ app, page, member }) => {
  await saveSession(
    member,
    { weight: 65, glucose: 92, systolic: 118, diastolic: 76 },
    subtractDays(1),
  );
  await saveSession(member, READINGS.high);
  await app.open(member);
  await expect(page.getByTestId('health-index')).toHaveText('77');

  await page.getByTestId('session-card').click();
  await page.getByRole('button', { name: 'Delete this result' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Result deleted')).toBeVisible();
  await expect(page.getByTestId('health-index')).toHaveText('100');
});

test('a tap outside the confirm sheet keeps the result', async ({ app, page, member }) => {
  const sessionId = await saveSession(member, READINGS.high);
  await app.open(member);
  await app.navigate('SessionDetail', { sessionId });
  await page.getByRole('button', { name: 'Delete this result' }).click();
  await page.getByRole('button', { name: 'Cancel' }).hover();

  await page.mouse.click(195, 200);

  await expect(page.getByTestId('confirm-sheet')).toBeHidden();
  await expect(page.getByTestId('reading-bloodPressure')).toBeVisible();
});

test('touching a trend shows the nearest result', async ({ app, page, member }) => {
  await saveSession(member, { systolic: 138, diastolic: 86 }, subtractDays(150));
  const sessionId = await saveSession(member, READINGS.high);
  await app.open(member);
  await app.navigate('SessionDetail', { sessionId });

  await page.getByTestId('trend-chart').tap({ position: { x: 30, y: 80 } });

  await expect(page.getByTestId('chart-tooltip')).toContainText('138/86 mmHg');
});

test('an attached file opens by its signed URL', async ({ app, page, member, station }) => {
  const files = [new File(['%PDF-1.7\n'], 'report.pdf')];
  const sessionId = await station.uploadFor(member, createItems({ glucose: 92 }), { files });
  await app.open(member);
  await app.navigate('SessionDetail', { sessionId });

  await page.getByRole('button', { name: 'report.pdf' }).click();

  const url = await page.waitForFunction(() => window.jaeda.standIns.links.openedUrls[0]);
  const response = await page.request.get(await url.jsonValue());
  expect(await response.text()).toBe('%PDF-1.7\n');
});

test('a listed result opens while offline', async ({ app, page, member }) => {
  await saveSession(member, READINGS.high);
  await app.open(member);
  await app.openTab('Results');
  const card = page.getByTestId('results-screen').getByTestId('session-card');
  await card.waitFor();

  await app.setOnline(false);
  await card.click();

  await expect(page.getByTestId('reading-bloodPressure')).toContainText('150/95');
});
