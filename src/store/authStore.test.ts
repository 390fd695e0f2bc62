import { onlineManager } from '@tanstack/react-query';
import { createStandIns, type StandIns } from '../../dev/standIns/createStandIns';
import { StubError } from '../../dev/standIns/StubApi';
import { buildUser } from '../../dev/testing/users';
import type { Account } from '../services/account/account';
import { updateCurrentUser } from '../services/account/useCurrentUser';
import { defineQueueKind } from '../services/queue/queueKind';
import { createAuthStore, type AuthStore } from './authStore';

const tapKind = defineQueueKind({
  name: 'tap',
  send: (api, id: string) =>
    api.post('/water-taps', { body: { id, tappedAt: '2027-01-10T00:00:00Z' } }),
});

let standIns: StandIns;
let authStore: AuthStore;

function launchStore(): AuthStore {
  return createAuthStore({
    dependencies: standIns,
    queueKinds: [tapKind],
    onEntryRefused: jest.fn(),
  });
}

async function signIn(userId: string, token: string): Promise<Account> {
  await authStore.getState().signIn({ token, user: buildUser({ id: userId }) });
  return authStore.getState().account as Account;
}

/** Signs in with a token that the server refuses on the first queued tap. */
async function expireWithQueuedTap(userId: string): Promise<void> {
  const account = await signIn(userId, 'revoked-token');
  account.queryClient.setQueryData(['score'], { index: 84 });
  await jest.advanceTimersByTimeAsync(500);
  account.queue.enqueue(tapKind, 'tap-1');
  await account.queue.flush();
}

const getSentTokens = () => standIns.api.requests.map(request => request.token);

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  standIns = createStandIns();
  standIns.api.on('POST /water-taps', ({ token }) => {
    if (token === 'revoked-token') {
      throw new StubError(401, 'token_invalid');
    }
    return {};
  });
  authStore = launchStore();
});

afterEach(() => {
  authStore.getState().account?.close();
  jest.useRealTimers();
});

describe('authStore', () => {
  it('restores the latest user after a restart, without a request', async () => {
    const account = await signIn('first', 'token-1');
    updateCurrentUser(account.queryClient, { pointsBalance: 300 });
    account.close();

    authStore = launchStore();
    await authStore.getState().restore();

    expect(authStore.getState().account?.initialUser.pointsBalance).toBe(300);
    expect(standIns.api.requests).toEqual([]);
  });

  it('starts signed out when the keychain is unreadable', async () => {
    jest.spyOn(standIns.tokenStore, 'load').mockRejectedValue(new Error('keystore failure'));

    await authStore.getState().restore();

    expect(authStore.getState()).toMatchObject({ isRestoring: false, account: null });
  });

  it('keeps only the queue after token_invalid', async () => {
    await expireWithQueuedTap('first');

    expect(authStore.getState()).toMatchObject({ account: null, signOutReason: 'tokenInvalid' });
    expect(standIns.storage.backingStore.getAllKeys()).toEqual(['account.first.queue.1']);
  });

  it('sends the kept queue when the same account signs in again', async () => {
    await expireWithQueuedTap('first');

    const account = await signIn('first', 'new-token');
    await account.queue.flush();

    expect(getSentTokens()).toEqual(['revoked-token', 'new-token']);
  });

  it('gives another account neither the queue nor the cache', async () => {
    await expireWithQueuedTap('first');

    const account = await signIn('second', 'second-token');
    await account.queue.flush();

    expect(getSentTokens()).toEqual(['revoked-token']);
    expect(account.queryClient.getQueryData(['score'])).toBeUndefined();
  });

  it('ignores a late token_invalid of the previous account', async () => {
    const firstAccount = await signIn('first', 'revoked-token');
    await authStore.getState().eraseAccount(firstAccount, 'requested');
    await signIn('second', 'second-token');

    await expect(tapKind.send(firstAccount.api, 'tap-1')).rejects.toMatchObject({ status: 401 });

    expect(authStore.getState().account?.userId).toBe('second');
  });

  it('erases the token, cache, queue, preferences and notifications', async () => {
    const cancelAll = jest.spyOn(standIns.notifications, 'cancelAll');
    onlineManager.setOnline(false);
    const account = await signIn('first', 'token-1');
    account.queue.enqueue(tapKind, 'tap-1');
    account.preferences.setState({ remindsWater: true });
    account.queryClient.setQueryData(['score'], { index: 84 });
    await jest.advanceTimersByTimeAsync(500);

    await authStore.getState().eraseAccount(account, 'requested');

    expect(standIns.storage.backingStore.getAllKeys()).toEqual([]);
    expect(cancelAll).toHaveBeenCalledTimes(1);
  });

  it('ignores a write that arrives after the erasure', async () => {
    const account = await signIn('first', 'token-1');
    await authStore.getState().eraseAccount(account, 'accountDeleted');

    account.store.set('bandSequenceNumber', '42');

    expect(standIns.storage.backingStore.getAllKeys()).toEqual([]);
  });
});
