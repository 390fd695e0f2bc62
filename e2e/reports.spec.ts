import { createItems, expect, READINGS, test } from './support/fixtures';
import { createReport } from './support/reports';

test('"Consult a doctor" leads to a shared link that a doctor can read', async ({
  app,
  page,
  member,
  station,
}) => {
  const sessionId = await station.uploadFor(member, createItems(READINGS.high));
  await app.open(member);
  await app.navigate('SessionDetail', { sessionId });

  await page
    .getByTestId('advice-notice')
    .getByRole('button', { name: 'Report for your doctor' })
    .click();
  await page.getByLabel('Period for a new link').getByText('3 months').click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await expect(page.getByRole('img', { name: 'QR code of your report link' })).toBeVisible();
  await page.getByRole('button', { name: 'Share link' }).click();
  const [message] = await page.evaluate(() => window.jaeda.standIns.sharing.sharedTexts);
  await page.goto(message!.split('\n')[1]!);

  await expect(page.getByText('Last 3 months')).toBeVisible();
  await expect(page.locator('#latest tbody tr')).toHaveText(
    /Blood pressure\s+150\/95 mmHg\s+High.*City Hall Station/s,
  );
});

test('a link that is turned off leaves the list and shows nothing', async ({
  app,
  page,
  member,
  station,
}) => {
  await station.uploadFor(member, createItems(READINGS.high));
  const { url } = await createReport(member);
  await app.open(member);
  await app.openTab('Results');

  await page.getByRole('button', { name: 'Report for your doctor' }).click();
  await page.getByRole('button', { name: 'Last 6 months' }).click();
  await page.getByRole('button', { name: 'Turn off link' }).click();
  await page.getByRole('button', { name: 'Turn off', exact: true }).click();

  await expect(page.getByText('Link turned off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await expect(page.getByText('Active links')).toBeHidden();
  await page.goto(url);
  await expect(page.getByText('This link isn’t available')).toBeVisible();
  await expect(page.getByText('150/95')).toBeHidden();
});

test('the report page is styled under its content security policy and switches language', async ({
  page,
  member,
}) => {
  await page.goto((await createReport(member)).url);

  await page.getByRole('link', { name: '한국어' }).click();

  await expect(page.getByRole('heading', { name: '건강 측정 리포트' })).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(246, 248, 251)');
});

test('a long station name with markup stays text and fits a narrow phone', async ({
  page,
  member,
  backend,
}) => {
  const name = `<script>${'W'.repeat(70)}`;
  const station = await backend.createStation({ name });
  await station.uploadFor(member, createItems(READINGS.checkup));
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto((await createReport(member)).url);

  await expect(page.locator('#history')).toContainText(name);
  await expect(page.locator('script')).toHaveCount(0);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
