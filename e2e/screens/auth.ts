import { defineScenarios } from '../support/scenarios';
import { addVirtualAuthenticator, completeOnboarding, requestEmailCode } from '../support/signIn';

export const scenarios = defineScenarios({
  welcome: async ({ app }) => {
    await app.open();
  },

  'welcome-signed-out': async ({ app, page, member }) => {
    await member.api.delete('/auth/session');
    await app.open(member);
    await page.getByText(app.t('errors:token_invalid')).waitFor();
  },

  'email-invalid': async ({ app, page }) => {
    await app.open();
    await app.navigate('EmailEntry');
    await page.getByLabel(app.t('auth:email.label')).fill('member@example');
    await page.getByRole('button', { name: app.t('auth:email.submit') }).click();
    await page.getByText(app.t('auth:email.invalid')).waitFor();
  },

  'email-offline': async ({ app, page }) => {
    await app.open();
    await app.navigate('EmailEntry');
    await app.setOnline(false);
    await page.getByLabel(app.t('auth:email.label')).fill('member@example.com');
    await page.getByRole('button', { name: app.t('auth:email.submit') }).click();
    await page.getByText(app.t('errors:network')).waitFor();
  },

  code: async ({ app, backend, page }) => {
    await app.open();
    await requestEmailCode({ app, backend, page }, 'member@example.com');
    await page.getByLabel(app.t('auth:code.label')).fill('482');
  },

  'code-wrong': async ({ app, page }) => {
    await app.open();
    await app.navigate('CodeEntry', { email: 'member@example.com' });
    await page.getByLabel(app.t('auth:code.label')).fill('000000');
    await page.getByText(app.t('errors:email_code_invalid')).waitFor();
  },

  disclaimer: async ({ app, backend, page }) => {
    await app.open(await backend.signIn(backend.createEmail()));
    await page.getByRole('heading', { name: app.t('auth:disclaimer.title') }).waitFor();
  },

  'passkey-offer': async ({ app, backend, page }) => {
    await app.open(await backend.signIn(backend.createEmail()));
    await completeOnboarding({ app, backend, page });
  },

  'passkeys-empty': async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('Passkeys');
    await page.getByText(app.t('auth:passkeys.empty')).waitFor();
  },

  passkeys: async ({ app, page, member }) => {
    await addVirtualAuthenticator(page);
    await app.open(member);
    await app.navigate('Passkeys');
    await page.getByRole('button', { name: app.t('auth:passkeys.add') }).click();
    await page.getByText(app.t('auth:passkeys.neverUsed')).waitFor();
  },
});
