import { expect, test } from './support/fixtures';
import { requestGift } from './support/redemptions';

const GIFT_CARD = { name: /Americano/ };

test('acceptance check 8: insufficient balance', async ({ page, app, member, backend }) => {
  const gift = await backend.createGift({ cost: 1000 });
  await backend.grantPoints(member, 500);
  await app.open(member);
  await page.getByTestId('points-badge').click();
  await page.getByRole('button', GIFT_CARD).click();

  await expect(page.getByText('You need 500 P more for this gift.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get it for 1,000 P' })).toBeDisabled();
  const body = { id: crypto.randomUUID(), giftId: gift.id, expectedCost: 1000 };
  await expect(member.api.post('/redemptions', { body })).rejects.toMatchObject({
    code: 'balance_insufficient',
  });
  expect((await member.api.get('/me')).pointsBalance).toBe(500);
});

test.describe('with 2,500 points and a 1,000-point gift', () => {
  test.beforeEach(async ({ page, app, member, backend }) => {
    await backend.createGift({ cost: 1000 });
    await backend.grantPoints(member, 2500);
    await app.open(member);
    await app.navigate('Rewards');
    await page.getByRole('button', GIFT_CARD).click();
  });

  test('redeeming opens the requested gift and charges its cost', async ({ page, member }) => {
    await expect(page.getByTestId('confirm-sheet')).toContainText('Points left1,500 P');
    await page.getByRole('button', { name: 'Get it for 1,000 P' }).click();

    await expect(page.getByTestId('redemption-screen')).toContainText('Requested');
    expect((await member.api.get('/me')).pointsBalance).toBe(1500);
  });

  test('a retry after a lost response is charged once', async ({ page, member }) => {
    await page.route(
      '**/api/redemptions',
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    const confirmButton = page.getByRole('button', { name: 'Get it for 1,000 P' });
    await confirmButton.click();
    await page.getByText('We can’t reach the server.').waitFor();
    await expect(async () => {
      await confirmButton.click({ timeout: 1000 });
      await expect(page.getByTestId('redemption-screen')).toBeVisible({ timeout: 2000 });
    }).toPass();

    expect((await member.api.get('/me')).pointsBalance).toBe(1500);
  });

  test('a changed price is shown and not charged', async ({ page, member, backend }) => {
    const [{ id }] = (await member.api.get('/gifts')).items;
    const { api } = await backend.getOperator();
    await api.patch('/operator/gifts/{id}', { path: { id }, body: { cost: 1200 } });
    await page.getByRole('button', { name: 'Get it for 1,000 P' }).click();

    await expect(page.getByText('gift_cost_changed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Get it for 1,200 P' })).toBeVisible();
    expect((await member.api.get('/me')).pointsBalance).toBe(2500);
  });

  test('offline, the sheet explains that redeeming needs a connection', async ({ page, app }) => {
    await app.setOnline(false);

    await expect(page.getByText('Connect to the internet to get this gift.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Get it for 1,000 P' })).toBeDisabled();
  });
});

test('cancelling adds a refund to the history', async ({ page, app, member, backend }) => {
  await requestGift(backend, member, { cost: 1000 });
  await app.open(member);
  await app.navigate('Rewards', { tab: 'redemptions' });
  await page.getByTestId('redemption-row').click();
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByTestId('confirm-sheet').getByRole('button', { name: 'Cancel request' }).click();
  await page.getByText('Cancelled, 1,000 P refunded').waitFor();
  await page.getByTestId('redemption-screen').getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByTestId('points-balance')).toHaveText('1,000 P');
  await expect(page.getByTestId('point-entry-row').filter({ hasText: 'Refund' })).toContainText(
    '+1,000 P',
  );
});

test('a voucher appears without a refresh and can be copied', async ({
  page,
  app,
  member,
  backend,
}) => {
  const { id } = await requestGift(backend, member);
  await app.open(member);
  await app.navigate('RedemptionDetail', { redemptionId: id });
  await page.getByText('Getting it ready').waitFor();
  const { api } = await backend.getOperator();
  await api.post('/operator/redemptions/{id}/fulfill', {
    path: { id },
    body: { fulfillmentNote: '8801 2345 6789' },
  });
  await page.getByRole('button', { name: 'Copy' }).click();

  expect(await page.evaluate(() => window.jaeda.standIns.clipboard.text)).toBe('8801 2345 6789');
});
