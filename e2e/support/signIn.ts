import type { Page } from '@playwright/test';
import type { Fixtures } from './fixtures';

type Context = Pick<Fixtures, 'app' | 'backend'> & { page: Page };

/** Goes from Welcome to the code entry screen. */
export async function requestEmailCode({ app, page }: Context, email: string): Promise<void> {
  await page.getByRole('button', { name: app.t('auth:welcome.continueWithEmail') }).click();
  await page.getByLabel(app.t('auth:email.label')).fill(email);
  await page.getByRole('button', { name: app.t('auth:email.submit') }).click();
  await page.getByLabel(app.t('auth:code.label')).waitFor();
}

export async function signInWithEmail(context: Context, email: string): Promise<void> {
  const { app, backend, page } = context;
  await requestEmailCode(context, email);
  await page.getByLabel(app.t('auth:code.label')).fill(await backend.readEmailCode(email));
}

export async function acceptDisclaimer({ app, page }: Context): Promise<void> {
  await page.getByRole('checkbox', { name: app.t('auth:disclaimer.consent') }).click();
  await page.getByRole('checkbox', { name: app.t('auth:healthData.consent') }).click();
  await page.getByRole('button', { name: app.t('auth:disclaimer.submit') }).click();
  await page.getByText(app.t('profile:setup.title')).waitFor();
}

/** Enters a woman born on 1990-06-15 who is 165.5 cm tall. */
export async function fillProfile({ app, page }: Context): Promise<void> {
  await page.getByRole('button', { name: app.t('profile:birthDate.label') }).click();
  await page.getByLabel('YYYY-MM-DD').fill('1990-06-15');
  await page.getByRole('button', { name: app.t('done') }).click();
  await page.getByLabel('YYYY-MM-DD').waitFor({ state: 'hidden' });
  await page.getByRole('radio', { name: app.t('profile:sex.f') }).click();
  await page.getByLabel(app.t('profile:height.label'), { exact: true }).fill('165.5');
}

/** Goes from the disclaimer to the passkey offer over Home. */
export async function completeOnboarding(context: Context): Promise<void> {
  const { app, page } = context;
  await acceptDisclaimer(context);
  await fillProfile(context);
  await page.getByRole('button', { name: app.t('profile:setup.submit') }).click();
  await page.getByText(app.t('auth:passkeyOffer.title')).waitFor();
}

export async function signOut({ app, page }: Context): Promise<void> {
  const name = app.t('settings:signOut.confirm');
  await app.navigate('Settings');
  await page.getByRole('button', { name }).click();
  await page.getByTestId('confirm-sheet').getByRole('button', { name }).click();
  await page.getByText(app.t('auth:welcome.continueWithEmail')).waitFor();
}

/** Gives the page a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
