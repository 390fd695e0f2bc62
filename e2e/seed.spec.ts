import { seedDatabase } from '../dev/seed/seedDatabase';
import { TEST_LOGINS } from '../dev/seed/testLogins';
import { CLASSIFIED_READINGS } from '../dev/memoryServer/fixtures';
import { createItems, expect, test } from './support/fixtures';

test('the seed gives the test member a history', async ({ stack, backend }) => {
  await seedDatabase(stack, stack.databaseUrl);

  const { api } = await backend.signIn(TEST_LOGINS.member.email);
  const { items: sessions } = await api.get('/measurement-sessions', { query: { limit: 50 } });
  const { items: redemptions } = await api.get('/redemptions');
  expect(sessions).toHaveLength(24);
  expect(redemptions.map(({ status }) => status)).toEqual(['requested', 'fulfilled', 'cancelled']);
  expect((await api.get('/score')).components).toHaveLength(7);
});

test('the in-memory server’s fixtures equal the real server’s answers', async ({
  member,
  station,
}) => {
  for (const { values, advice, bands } of CLASSIFIED_READINGS) {
    const id = await station.uploadFor(member, createItems(values));

    const session = await member.api.get('/measurement-sessions/{id}', { path: { id } });
    expect(session.advice).toBe(advice);
    expect(Object.fromEntries(session.items.map(item => [item.type, item.band]))).toMatchObject(
      bands,
    );
  }
});
