/** A synchronous string store. A value is durable when `set` returns. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface AppStorage {
  /** Unencrypted, and shared by all accounts: holds no personal data. */
  deviceStore: KeyValueStore;
  /** Opens the encrypted store of one account, creating it if necessary. */
  openAccountStore(userId: string): Promise<KeyValueStore>;
  deleteAccountStore(userId: string): Promise<void>;
}
