import { defineScenarios } from '../support/scenarios';
import { acceptDisclaimer, fillProfile } from '../support/signIn';

export const scenarios = defineScenarios({
  setup: async ({ app, backend, page }) => {
    await app.open(await backend.signIn(backend.createEmail()));
    await acceptDisclaimer({ app, backend, page });
    await fillProfile({ app, backend, page });
  },

  'setup-invalid': async ({ app, backend, page }) => {
    await app.open(await backend.signIn(backend.createEmail()));
    await acceptDisclaimer({ app, backend, page });
    await page.getByRole('button', { name: app.t('profile:setup.submit') }).click();
    await page.getByText(app.t('profile:sex.required')).waitFor();
  },

  edit: async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('EditProfile');
    await page.getByText(app.t('profile:edit.title')).waitFor();
  },

  'edit-discard': async ({ app, page, member }) => {
    await app.open(member);
    await app.navigate('EditProfile');
    await page.getByLabel(app.t('profile:height.label'), { exact: true }).fill('175');
    await page.getByRole('button', { name: app.t('back') }).click();
    await page.getByText(app.t('discard.title')).waitFor();
  },
});
