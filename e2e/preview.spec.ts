import { expect, test } from './support/fixtures';

test('a phone-sized window shows the app without the controls', async ({ app, page }) => {
  await app.open();

  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Jaeda preview' })).toBeHidden();
});

test('a wide window shows controls that act on the app in the phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('checkbox', { name: 'Offline' }).check();

  const phone = page.frame('phone')!;
  expect(await phone.evaluate(() => window.jaeda.standIns.connectivity.isOnline)).toBe(false);
});
