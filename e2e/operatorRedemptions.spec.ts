import { requestGift } from './support/redemptions';
import { expect, test } from './support/fixtures';

test('acceptance check 9: cancelled redemption, through the console', async ({
  page,
  app,
  member,
  operator,
  backend,
}) => {
  await requestGift(backend, member, { cost: 1000, stock: 10 });
  await app.open(operator);
  await app.navigate('Settings');
  await page.getByRole('button', { name: 'Operator console' }).click();
  await page.getByRole('button', { name: 'Open the queue' }).click();

  await page.getByRole('button', { name: 'Cancel request' }).click();
  await expect(page.getByText(`Member ${member.user.memberNo} gets 1,000 P back`)).toBeVisible();
  await page.getByRole('button', { name: 'Cancel and refund' }).click();

  await expect(page.getByText('Request cancelled and refunded')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel request' })).toHaveCount(0);
  expect(await member.api.get('/me')).toMatchObject({ pointsBalance: 1000 });
  expect((await member.api.get('/gifts')).items).toMatchObject([{ stock: 10 }]);
  expect((await member.api.get('/point-entries')).items).toMatchObject([
    { reason: 'refund', delta: 1000 },
    { reason: 'redemption', delta: -1000 },
    { reason: 'mission', delta: 1000 },
  ]);
});

test('the queue shows the oldest request first', async ({
  page,
  app,
  member,
  operator,
  backend,
}) => {
  await requestGift(backend, member, { name: { ko: '첫째', en: 'Gift one' } });
  await requestGift(backend, member, { name: { ko: '둘째', en: 'Gift two' } });
  await app.open(operator);

  await app.navigate('OperatorRedemptions');

  await expect(page.getByText(/^Gift (one|two)$/)).toHaveText(['Gift one', 'Gift two']);
});

test('a note survives closing its sheet, and reaches the member', async ({
  page,
  app,
  member,
  operator,
  backend,
}) => {
  await requestGift(backend, member);
  await app.open(operator);
  await app.navigate('OperatorRedemptions');
  await page.getByRole('button', { name: 'Fulfil', exact: true }).click();
  await page.getByLabel('Voucher code or pickup instructions').fill('CAFE-1234');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Fulfil', exact: true }).click();
  await page.getByRole('button', { name: 'Send to member' }).click();

  await expect(page.getByText('Request fulfilled')).toBeVisible();
  expect((await member.api.get('/redemptions')).items).toMatchObject([
    { status: 'fulfilled', fulfillmentNote: 'CAFE-1234' },
  ]);
});

test('a request that another operator handled says so and leaves the queue', async ({
  page,
  app,
  member,
  operator,
  backend,
}) => {
  const { id } = await requestGift(backend, member);
  const otherOperator = await backend.createOperator();
  await app.open(operator);
  await app.navigate('OperatorRedemptions');
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await otherOperator.api.post('/operator/redemptions/{id}/fulfill', {
    path: { id },
    body: { fulfillmentNote: 'CAFE-1234' },
  });

  await page.getByRole('button', { name: 'Cancel and refund' }).click();

  await expect(page.getByText('Someone else has already handled this request.')).toBeVisible();
  await expect(page.getByText('All caught up')).toBeVisible();
  expect(await member.api.get('/me')).toMatchObject({ pointsBalance: 0 });
});
