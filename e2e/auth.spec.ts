import { expect, test } from './support/fixtures';
import {
  acceptDisclaimer,
  addVirtualAuthenticator,
  completeOnboarding,
  fillProfile,
  requestEmailCode,
  signInWithEmail,
  signOut,
} from './support/signIn';

test('acceptance check 1: disclaimer gate', async ({ app, backend, page }) => {
  const context = { app, backend, page };
  const continueButton = page.getByRole('button', { name: 'Agree and continue' });
  await app.open();

  await signInWithEmail(context, backend.createEmail());
  await expect(continueButton).toBeDisabled();
  await page.getByRole('checkbox', { name: 'medical disclaimer' }).click();
  await expect(continueButton).toBeDisabled();

  await page.reload();
  await expect(continueButton).toBeDisabled();
  await expect(page.getByText('Tell us about you')).toBeHidden();

  await acceptDisclaimer(context);
  await fillProfile(context);
  await page.getByRole('button', { name: 'Save and start' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByText('Measure at a station or pair a band')).toBeVisible();
});

test('a wrong email code stays on its screen, and the right one then signs in', async ({
  app,
  backend,
  page,
}) => {
  const email = backend.createEmail();
  await app.open();
  await requestEmailCode({ app, backend, page }, email);
  const code = await backend.readEmailCode(email);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await page.keyboard.type(code);

  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
});

test('revoking the token returns an open app to Welcome', async ({ app, page, member }) => {
  await app.open(member);
  await expect(page.getByRole('tab', { name: 'Results' })).toBeVisible();

  await member.api.delete('/auth/session');

  await expect(page.getByText('You’ve been signed out. Please sign in again.')).toBeVisible();
});

test('the passkey from the first offer signs in after a sign-out', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.signIn(backend.createEmail());
  await addVirtualAuthenticator(page);
  await app.open(account);
  await completeOnboarding({ app, backend, page });
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByTestId('confirm-sheet')).toBeHidden();
  await signOut({ app, backend, page });

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await app.navigate('Settings');
  await expect(page.getByText(account.email)).toBeVisible();
  await app.navigate('Passkeys');
  await expect(page.getByText('Last used')).toBeVisible();
});

test('a replayed passkey assertion is refused', async ({ app, backend, page, member }) => {
  await addVirtualAuthenticator(page);
  await app.open(member);
  await app.navigate('Passkeys');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await signOut({ app, backend, page });
  const firstResponse = page.waitForResponse('**/auth/passkeys/login/finish');
  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  expect((await firstResponse).status()).toBe(200);

  const assertion = (await firstResponse).request().postDataJSON();
  const replay = member.api.post('/auth/passkeys/login/finish', { body: assertion });

  await expect(replay).rejects.toMatchObject({ code: 'passkey_invalid' });
});

test('a removed passkey no longer signs in', async ({ app, backend, page, member }) => {
  await addVirtualAuthenticator(page);
  await app.open(member);
  await app.navigate('Passkeys');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByRole('button', { name: 'Remove the passkey added' }).click();
  await page.getByRole('button', { name: 'Remove passkey' }).click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await signOut({ app, backend, page });

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();

  await expect(page.getByText('passkey_invalid')).toBeVisible();
});
