import { fromByteArray } from 'base64-js';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { AppStorage, KeyValueStore } from '../storage';
import type { Keychain } from './keychain';

// Provided by react-native-get-random-values, which the entry point imports.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

// MMKV takes at most 32 characters for AES-256, which is the base64 length of 24 bytes.
const KEY_BYTE_COUNT = 24;
const ENCRYPTION_TYPE = 'AES-256';

const getStoreId = (userId: string): string => `account.${userId}`;
const getKeyService = (userId: string): string => `com.jaeda.app.storageKey.${userId}`;

export function createDeviceStore(): KeyValueStore {
  return createMMKV({ id: 'device' });
}

export function createStorage(deviceStore: KeyValueStore, keychain: Keychain): AppStorage {
  const openedStores = new Map<string, MMKV>();

  /**
   * `deleteMMKV` frees the native instance, which the library still calls whenever the app returns
   * to the foreground. A store that this process has opened is therefore emptied instead.
   */
  function eraseStore(userId: string): void {
    const openedStore = openedStores.get(userId);
    if (openedStore) {
      openedStore.clearAll();
    } else {
      deleteMMKV(getStoreId(userId));
    }
  }

  async function createEncryptionKey(userId: string): Promise<string> {
    // Data that remains from a lost key cannot be decrypted.
    eraseStore(userId);
    const key = fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
    await keychain.write(getKeyService(userId), key);
    openedStores.get(userId)?.encrypt(key, ENCRYPTION_TYPE);
    return key;
  }

  return {
    deviceStore,
    async openAccountStore(userId) {
      const encryptionKey =
        (await keychain.read(getKeyService(userId))) ?? (await createEncryptionKey(userId));
      const store =
        openedStores.get(userId) ??
        createMMKV({ id: getStoreId(userId), encryptionKey, encryptionType: ENCRYPTION_TYPE });
      openedStores.set(userId, store);
      return store;
    },
    async deleteAccountStore(userId) {
      eraseStore(userId);
      await keychain.remove(getKeyService(userId));
    },
  };
}
