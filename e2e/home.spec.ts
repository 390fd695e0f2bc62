import { createItems, expect, test } from './support/fixtures';
import { saveSession, subtractDays, uploadActivity } from './support/results';

test('acceptance check 4: index needs three components', async ({ app, page, member, station }) => {
  await station.uploadFor(member, createItems({ weight: 65, height: 172 }));
  await app.open(member);
  await expect(page.getByTestId('score-card')).toContainText('Not enough data');

  await station.uploadFor(member, createItems({ systolic: 128, diastolic: 82, glucose: 92 }));

  await expect(page.getByTestId('health-index')).toHaveText('87');
});

test('acceptance check 5: body age limit', async ({ app, page, member, station }) => {
  await station.uploadFor(
    member,
    createItems({
      weight: 95,
      systolic: 150,
      diastolic: 95,
      glucose: 140,
      totalChol: 260,
      stress: 90,
    }),
  );
  await uploadActivity(member, { stepCount: 1000, sleepMinutes: 240 });

  await app.open(member);

  await expect(page.getByTestId('score-card')).toContainText('7 of 7 items');
  await expect(page.getByTestId('real-age')).toHaveText('40');
  await expect(page.getByTestId('body-age')).toHaveText('55');
});

test('a late upload of an older result does not replace a newer value in the score', async ({
  app,
  page,
  member,
  station,
}) => {
  await saveSession(member, { weight: 65, glucose: 92, systolic: 118, diastolic: 76 });
  await station.uploadFor(member, createItems({ systolic: 150, diastolic: 95 }), {
    measuredAt: subtractDays(3),
  });
  await app.open(member);

  await page.getByTestId('score-card').click();

  await expect(page.getByTestId('component-bloodPressure')).toContainText('118/76 mmHg');
});

test('the breakdown names the change that raises the index most', async ({ app, page, member }) => {
  await saveSession(member, { weight: 65, glucose: 104, systolic: 150, diastolic: 95 });
  await app.open(member);

  await page.getByTestId('score-card').click();

  await expect(page.getByText('Blood pressure in the normal range')).toBeVisible();
  await expect(page.getByLabel('Health index, from 63 to 87')).toBeVisible();
});

test('a warm start shows cached Home before any response', async ({
  app,
  page,
  member,
  station,
}) => {
  await station.uploadFor(
    member,
    createItems({ weight: 65, height: 172, systolic: 128, diastolic: 82, glucose: 92 }),
  );
  await app.open(member);
  await expect(page.getByTestId('health-index')).toHaveText('87');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('latestSession'));
  await page.route('**/api/**', () => undefined);

  await page.reload();

  await expect(page.getByTestId('health-index')).toHaveText('87');
});
