import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Dependencies } from '../platform/dependencies';
import type { KeyValueStore } from '../platform/storage';
import { CURRENT_USER_KEY, openAccount, type Account } from '../services/account/account';
import { readStoredUser, removeStoredUser } from '../services/account/storedUser';
import type { ApiError } from '../services/api/ApiError';
import { createApiClient } from '../services/api/client';
import type { Schemas } from '../services/api/types';
import { removePersistedCache } from '../services/query/cachePersistence';
import type { QueueKind } from '../services/queue/queueKind';

export type SignOutReason = 'requested' | 'tokenInvalid' | 'accountDeleted';

export interface AuthState {
  isRestoring: boolean;
  account: Account | null;
  signOutReason: SignOutReason | null;
  /** Reopens the account that was signed in at the last exit, from the phone's storage. */
  restore(): Promise<void>;
  signIn(result: Schemas['SignIn']): Promise<void>;
  /** Erases the account's token, cache, queue, preferences and reminders from the phone. */
  eraseAccount(account: Account, reason: SignOutReason): Promise<void>;
}

interface AuthStoreOptions {
  dependencies: Dependencies;
  queueKinds: readonly QueueKind[];
  onEntryRefused: (error: ApiError) => void;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(options: AuthStoreOptions): AuthStore {
  const { config, httpAdapter, notifications, storage, tokenStore } = options.dependencies;

  return createStore<AuthState>((set, get) => {
    async function closeAccount(account: Account, signOutReason: SignOutReason): Promise<void> {
      account.close();
      set({ account: null, signOutReason });
      await Promise.all([tokenStore.clear(), notifications.cancelAll()]);
    }

    /** The queue and preferences stay in the account's store for its next sign-in. */
    async function expireAccount(account: Account): Promise<void> {
      if (get().account === account) {
        removePersistedCache(account.store);
        removeStoredUser(account.store);
        await closeAccount(account, 'tokenInvalid');
      }
    }

    async function createAccount(
      result: Schemas['SignIn'],
      store: KeyValueStore,
    ): Promise<Account> {
      const account: Account = await openAccount({
        ...options,
        ...result,
        store,
        onTokenInvalid: () => expireAccount(account),
      });
      return account;
    }

    async function loadAccount(): Promise<Account | null> {
      const credentials = await tokenStore.load();
      if (!credentials) {
        return null;
      }
      const store = await storage.openAccountStore(credentials.userId);
      const { token } = credentials;
      const api = createApiClient({ apiUrl: config.apiUrl, httpAdapter, token });
      // The store lacks the user only when it was lost, for example with its encryption key.
      const user = readStoredUser(store) ?? (await api.get('/me'));
      const account = await createAccount({ token, user }, store);
      await account.queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
      return account;
    }

    return {
      isRestoring: true,
      account: null,

      signOutReason: null,

      async restore() {
        // Signing in again is the remedy for an unreadable keychain or store.
        const account = await loadAccount().catch(() => null);
        set({ account, isRestoring: false });
      },

      async signIn(result) {
        const store = await storage.openAccountStore(result.user.id);
        await tokenStore.save({ token: result.token, userId: result.user.id });
        set({ account: await createAccount(result, store), signOutReason: null });
      },

      async eraseAccount(account, reason) {
        await Promise.all([
          closeAccount(account, reason),
          storage.deleteAccountStore(account.userId),
        ]);
      },
    };
  });
}

const AuthStoreContext = createContext<AuthStore | null>(null);

export const AuthStoreProvider = AuthStoreContext.Provider;

export function useAuthStore<Selected>(select: (state: AuthState) => Selected): Selected {
  const store = useContext(AuthStoreContext);
  if (!store) {
    throw new Error('useAuthStore must be called inside AuthStoreProvider');
  }
  return useStore(store, select);
}
