import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { completeOnboarding, signInWithEmail, signOut } from './support/signIn';

const BLOOD_PRESSURE = [
  { type: 'systolic', value: 150, unit: 'mmHg' },
  { type: 'diastolic', value: 95, unit: 'mmHg' },
] as const;

test('acceptance check 12: account deletion', async ({ app, backend, page, member, station }) => {
  const gift = await backend.createGift({ cost: 1000 });
  await backend.grantPoints(member, 1500);
  await member.api.post('/redemptions', {
    body: { id: randomUUID(), giftId: gift.id, expectedCost: 1000 },
  });
  await station.uploadFor(member, [...BLOOD_PRESSURE]);
  await app.open(member);
  await app.navigate('Settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  const sheet = page.getByTestId('confirm-sheet');
  await expect(sheet.getByText('500 P')).toBeVisible();
  await expect(sheet.getByText('1 pending gift will be cancelled')).toBeVisible();
  await sheet.getByRole('checkbox').click();
  await sheet.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account and all its records have been deleted.')).toBeVisible();
  // The permission belongs to the phone, not to the account.
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
    'jaeda.device.language',
    'jaeda.permission.notifications',
  ]);
  await expect(member.api.get('/me')).rejects.toMatchObject({ code: 'token_invalid' });

  await signInWithEmail({ app, backend, page }, member.email);
  await completeOnboarding({ app, backend, page });
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Measure at a station or pair a band')).toBeVisible();
  await expect(page.getByRole('button', { name: 'My points, 0 P' })).toBeVisible();
});

test('a language chosen offline applies at once and is saved on reconnection', async ({
  app,
  page,
  member,
}) => {
  await app.open(member);
  await app.navigate('Settings');
  await app.setOnline(false);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(page.getByRole('heading', { name: '설정', exact: true })).toBeVisible();
  await app.setOnline(true);

  await expect.poll(async () => (await member.api.get('/me')).language).toBe('ko');
});

test('sign-out revokes the token', async ({ app, backend, page, member }) => {
  await app.open(member);
  const revocation = page.waitForResponse('**/auth/session');

  await signOut({ app, backend, page });
  await revocation;

  await expect(member.api.get('/me')).rejects.toMatchObject({ code: 'token_invalid' });
});
