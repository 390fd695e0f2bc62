// Mocks the native side of each library. The libraries' JavaScript runs as it does on a phone.
import { randomBytes } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';

type Callback = (error: null, result: unknown) => void;

const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };

export const keychainItems = new Map<string, string>();

export const splashModule = {
  getConstants: (): object => ({}),
  hide: jest.fn(async () => undefined),
};

export const healthConnectModule = { getSdkStatus: jest.fn(async () => 3) };

export const healthKitModule = {
  isAvailable: jest.fn((callback: Callback) => callback(null, true)),
};

const platformModules = Platform.select<object>({
  android: {
    HealthConnect: healthConnectModule,
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
  },
  // A TurboModule has its methods on its prototype; react-native-health needs its patch for that.
  ios: { AppleHealthKit: Object.create(healthKitModule) },
});

Object.assign(NativeModules, platformModules, {
  NotifeeApiModule: {
    ...eventEmitter,
    cancelAllNotifications: async () => undefined,
    cancelTriggerNotifications: async () => undefined,
    getInitialNotification: async () => null,
  },
  RNBootSplash: splashModule,
  RNCClipboard: eventEmitter,
  RNCGeolocation: { ...eventEmitter, setConfiguration: jest.fn() },
  RNCNetInfo: {
    ...eventEmitter,
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
  },
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
  },
  RNKeychainManager: {
    getAllGenericPasswordServices: async () => [],
    getGenericPasswordForOptions: async ({ service }: { service: string }) =>
      keychainItems.has(service) && { password: keychainItems.get(service) },
    setGenericPasswordForOptions: async (
      { service }: { service: string },
      _username: string,
      password: string,
    ) => keychainItems.set(service, password),
  },
  RNLocalize: {
    getLocales: () => [
      { languageCode: 'en', countryCode: 'US', languageTag: 'en-US', isRTL: false },
    ],
    getTimeZone: () => 'Asia/Seoul',
  },
  RNMapsAirModule: {},
  RNPermissions: {
    check: async () => 'blocked',
    checkMultiple: async (names: string[]) =>
      Object.fromEntries(names.map(name => [name, 'blocked'])),
    checkNotifications: async () => ({ status: 'blocked', settings: {} }),
    getConstants: () => ({
      availableHandlers: ['ios.permission.BLUETOOTH', 'ios.permission.LOCATION_WHEN_IN_USE'],
    }),
  },
});
