import { fromByteArray } from 'base64-js';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { AppStorage, KeyValueStore } from '../storage';
import type { Keychain } from './keychain';

// Provided by react-native-get-random-values, which the entry point imports.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

// MMKV takes at most 32 characters for AES-256, which is the base64 length of 24 bytes.
const KEY_BYTE_COUNT = 24;

const getStoreId = (userId: string): string => `account.${userId}`;
const getKeyService = (userId: string): string => `com.jaeda.app.storageKey.${userId}`;

export function createDeviceStore(): KeyValueStore {
  return createMMKV({ id: 'device' });
}

export function createStorage(deviceStore: KeyValueStore, keychain: Keychain): AppStorage {
  async function createEncryptionKey(userId: string): Promise<string> {
    // A file that remains from a lost key cannot be decrypted.
    deleteMMKV(getStoreId(userId));
    const key = fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
    await keychain.write(getKeyService(userId), key);
    return key;
  }

  return {
    deviceStore,
    async openAccountStore(userId) {
      const encryptionKey =
        (await keychain.read(getKeyService(userId))) ?? (await createEncryptionKey(userId));
      return createMMKV({ id: getStoreId(userId), encryptionKey, encryptionType: 'AES-256' });
    },
    async deleteAccountStore(userId) {
      deleteMMKV(getStoreId(userId));
      await keychain.remove(getKeyService(userId));
    },
  };
}
