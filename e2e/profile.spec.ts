import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/signIn';

for (const timezoneId of ['Asia/Seoul', 'America/Toronto']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the birth date is stored and shown unchanged', async ({ app, backend, page }) => {
      const account = await backend.signIn(backend.createEmail());
      await app.open(account);
      await completeOnboarding({ app, backend, page });
      await page.getByRole('button', { name: 'Not now' }).click();

      await app.navigate('Settings');

      await expect(page.getByText('15 Jun 1990')).toBeVisible();
      expect((await account.api.get('/me')).birthDate).toBe('1990-06-15');
    });

    test('the profile takes the time zone of the phone', async ({ app, backend }) => {
      const member = await backend.createMember({ timeZone: 'Europe/Paris' });

      await app.open(member);

      await expect.poll(async () => (await member.api.get('/me')).timeZone).toBe(timezoneId);
    });
  });
}

test('an edited height is saved and shown in Settings', async ({ app, page, member }) => {
  await app.open(member);
  await app.navigate('Settings');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Height', { exact: true }).fill('172,5');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('172.5 cm')).toBeVisible();
  expect((await member.api.get('/me')).heightCm).toBe(172.5);
});

test('leaving an edited profile asks before it discards the edit', async ({
  app,
  page,
  member,
}) => {
  await app.open(member);
  await app.navigate('Settings');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Height', { exact: true }).fill('180');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('172 cm')).toBeVisible();
});
