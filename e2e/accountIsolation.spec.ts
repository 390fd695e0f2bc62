import type { Page } from '@playwright/test';
import { openWithDevices, stepOnScale } from './support/devices';
import { expect, test, type Fixtures, type TestAccount } from './support/fixtures';
import { signInWithEmail, signOut } from './support/signIn';

type Context = Pick<Fixtures, 'app' | 'backend' | 'member' | 'station'> & { page: Page };

/** Leaves a station result in the member's cache, and an unsent scale reading in the queue. */
async function fillCacheAndQueue({ app, member, page, station }: Context): Promise<void> {
  await station.uploadFor(member, [{ type: 'glucose', value: 92, unit: 'mg/dL' }]);
  await openWithDevices(app, member, ['scale']);
  await app.setOnline(false);
  await stepOnScale(page, 71.2);
  await page.getByText('Received 71.2 kg from your scale.').waitFor();
}

async function listSources(account: TestAccount): Promise<string[]> {
  const { items } = await account.api.get('/measurement-sessions');
  return items.map(item => item.source);
}

test('after a revoked token, the queue waits for its own member', async ({
  app,
  backend,
  member,
  page,
  station,
}) => {
  const context = { app, backend, member, page, station };
  const secondMember = await backend.createMember();
  await fillCacheAndQueue(context);
  await member.api.delete('/auth/session');
  await app.setOnline(true);

  await signInWithEmail(context, secondMember.email);
  await expect(page.getByText('Measure at a station or pair a band')).toBeVisible();
  await app.openTab('Results');
  await expect(page.getByText('No results yet')).toBeVisible();
  await signOut(context);
  await signInWithEmail(context, member.email);
  await expect(page.getByRole('tab', { name: 'Results' })).toBeVisible();

  const firstMember = await backend.signIn(member.email);
  await expect.poll(() => listSources(firstMember)).toEqual(['scale', 'station']);
  expect(await listSources(secondMember)).toEqual([]);
});

test('after a sign-out, the next member sees and uploads nothing of the first', async ({
  app,
  backend,
  member,
  page,
  station,
}) => {
  const context = { app, backend, member, page, station };
  const secondMember = await backend.createMember();
  await fillCacheAndQueue(context);
  await app.navigate('Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 entry hasn’t been sent yet')).toBeVisible();
  await page.getByRole('button', { name: 'Discard and sign out' }).click();
  await app.setOnline(true);

  await signInWithEmail(context, secondMember.email);

  await expect(page.getByText('Measure at a station or pair a band')).toBeVisible();
  await app.openTab('Results');
  await expect(page.getByText('No results yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.user.id);
  expect(await listSources(secondMember)).toEqual([]);
  expect(await listSources(member)).toEqual(['station']);
});
