import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { MemoryStore } from '../../../dev/standIns/FakeStorage';
import { createKeychain } from './keychain';
import { createStorage } from './storage';
import { createTokenStore } from './tokenStore';

const mockKeychainItems = new Map<string, string>();
const mockStore = { clearAll: jest.fn(), encrypt: jest.fn() };

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => mockStore),
  deleteMMKV: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getAllGenericPasswordServices: async () => [...mockKeychainItems.keys()],
  getGenericPassword: async ({ service }: { service: string }) =>
    mockKeychainItems.has(service) && { password: mockKeychainItems.get(service) },
  setGenericPassword: async (_name: string, password: string, { service }: { service: string }) =>
    mockKeychainItems.set(service, password),
  resetGenericPassword: async ({ service }: { service: string }) =>
    mockKeychainItems.delete(service),
}));

const CREDENTIALS = { token: 'token-1', userId: 'first' };

function launchApp(deviceStore: MemoryStore) {
  const keychain = createKeychain(deviceStore);
  return { storage: createStorage(deviceStore, keychain), tokenStore: createTokenStore(keychain) };
}

const getEncryptionKeys = () =>
  jest.mocked(createMMKV).mock.calls.map(([configuration]) => configuration?.encryptionKey);

beforeEach(() => {
  mockKeychainItems.clear();
  jest.clearAllMocks();
});

describe('token store', () => {
  it('keeps the credentials across a restart', async () => {
    const deviceStore = new MemoryStore();
    await launchApp(deviceStore).tokenStore.save(CREDENTIALS);

    expect(await launchApp(deviceStore).tokenStore.load()).toEqual(CREDENTIALS);
  });

  it('clears the keychain after a reinstall', async () => {
    const firstInstallation = launchApp(new MemoryStore());
    await firstInstallation.tokenStore.save(CREDENTIALS);
    await firstInstallation.storage.openAccountStore('first');

    expect(await launchApp(new MemoryStore()).tokenStore.load()).toBeNull();
    expect(mockKeychainItems.size).toBe(0);
  });
});

describe('account stores', () => {
  it('uses one 32-character key for each account', async () => {
    const deviceStore = new MemoryStore();

    await launchApp(deviceStore).storage.openAccountStore('first');
    await launchApp(deviceStore).storage.openAccountStore('first');
    await launchApp(deviceStore).storage.openAccountStore('second');

    const [firstKey, reopenedKey, secondKey] = getEncryptionKeys();
    expect(firstKey).toHaveLength(32);
    expect(reopenedKey).toBe(firstKey);
    expect(secondKey).not.toBe(firstKey);
  });

  it('deletes the file of an unopened store together with its key', async () => {
    const deviceStore = new MemoryStore();
    await launchApp(deviceStore).storage.openAccountStore('first');
    jest.mocked(deleteMMKV).mockClear();

    await launchApp(deviceStore).storage.deleteAccountStore('first');

    expect(deleteMMKV).toHaveBeenCalledWith('account.first');
    expect(mockKeychainItems.size).toBe(0);
  });

  it('empties an opened store without freeing its native instance', async () => {
    const { storage } = launchApp(new MemoryStore());
    await storage.openAccountStore('first');
    jest.mocked(deleteMMKV).mockClear();

    await storage.deleteAccountStore('first');

    expect(mockStore.clearAll).toHaveBeenCalledTimes(1);
    expect(deleteMMKV).not.toHaveBeenCalled();
    expect(mockKeychainItems.size).toBe(0);
  });

  it('encrypts an emptied store with the new key when the member signs in again', async () => {
    const { storage } = launchApp(new MemoryStore());
    await storage.openAccountStore('first');
    await storage.deleteAccountStore('first');

    await storage.openAccountStore('first');

    const newKey = mockKeychainItems.get('com.jaeda.app.storageKey.first');
    expect(mockStore.encrypt).toHaveBeenCalledWith(newKey, 'AES-256');
  });
});
