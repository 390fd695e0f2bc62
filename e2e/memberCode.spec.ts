import { expect, test } from './support/fixtures';

test('a phone clock that is a day ahead still gets five minutes, then a new code', async ({
  app,
  page,
  member,
}) => {
  await page.clock.install({ time: Date.now() + 24 * 60 * 60 * 1000 });
  await app.open(member);
  await page.getByRole('button', { name: 'Show member code' }).click();
  await expect(page.getByText(/New code in (5:00|4:5\d)/)).toBeVisible();
  const firstCode = await page.getByTestId('member-code').innerText();

  await page.clock.fastForward('05:00');

  await expect(page.getByTestId('member-code')).not.toHaveText(firstCode);
});
