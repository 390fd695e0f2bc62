import type { AppStorage, KeyValueStore } from '../../src/platform/storage';
import type { Credentials, TokenStore } from '../../src/platform/tokenStore';

const CREDENTIALS_KEY = 'credentials';

export class MemoryStore implements KeyValueStore {
  private readonly values = new Map<string, string>();

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }
}

function createScopedStore(parent: KeyValueStore, prefix: string): KeyValueStore {
  return {
    getString: key => parent.getString(prefix + key),
    set: (key, value) => parent.set(prefix + key, value),
    remove: key => parent.remove(prefix + key),
    getAllKeys: () =>
      parent
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** Adapts the browser's `webStorage`, so that the preview keeps its state across a reload. */
export function createWebStore(webStorage: Storage): KeyValueStore {
  const store: KeyValueStore = {
    getString: key => webStorage.getItem(key) ?? undefined,
    set: (key, value) => webStorage.setItem(key, value),
    remove: key => webStorage.removeItem(key),
    getAllKeys: () => Object.keys(webStorage),
  };
  return createScopedStore(store, 'jaeda.');
}

/** Keeps every store unencrypted in `backingStore`, under a key prefix. */
export class FakeStorage implements AppStorage {
  readonly backingStore: KeyValueStore;
  readonly deviceStore: KeyValueStore;

  constructor(backingStore: KeyValueStore) {
    this.backingStore = backingStore;
    this.deviceStore = createScopedStore(backingStore, 'device.');
  }

  async openAccountStore(userId: string): Promise<KeyValueStore> {
    return createScopedStore(this.backingStore, `account.${userId}.`);
  }

  async deleteAccountStore(userId: string): Promise<void> {
    const store = await this.openAccountStore(userId);
    store.getAllKeys().forEach(key => store.remove(key));
  }
}

export class FakeTokenStore implements TokenStore {
  private readonly backingStore: KeyValueStore;

  constructor(backingStore: KeyValueStore) {
    this.backingStore = backingStore;
  }

  async load(): Promise<Credentials | null> {
    const serialized = this.backingStore.getString(CREDENTIALS_KEY);
    return serialized ? (JSON.parse(serialized) as Credentials) : null;
  }

  async save(credentials: Credentials): Promise<void> {
    this.backingStore.set(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  async clear(): Promise<void> {
    this.backingStore.remove(CREDENTIALS_KEY);
  }
}
