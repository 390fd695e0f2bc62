import {
  healthConnectModule,
  healthKitModule,
  keychainItems,
  splashModule,
} from '../../dev/testing/nativeModules';
import { responseBodies } from '../../dev/testing/phoneGlobals';
import '../../dev/testing/queryTimers';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { v4 } from 'uuid';
import { buildUser } from '../../dev/testing/users';
import { navigationRef } from '../navigation/navigationRef';

// react-native-mmkv keeps its values in memory under Jest, but still imports this C++ module.
jest.mock('react-native-nitro-modules', () => ({}));

jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;

async function launchApp(): Promise<void> {
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await waitFor(() => expect(splashModule.hide).toHaveBeenCalled(), { timeout: 10_000 });
}

async function launchSignedInApp(): Promise<void> {
  // The dependencies live as long as index.js, so each test needs an account store of its own.
  const user = buildUser({ id: v4() });
  keychainItems.set(
    'com.jaeda.app.credentials',
    JSON.stringify({ token: 'test-token', userId: user.id }),
  );
  responseBodies.set('/me', user);
  await launchApp();
  await screen.findByRole('tab', { name: 'Home' });
}

beforeEach(() => {
  jest.clearAllMocks();
  keychainItems.clear();
  responseBodies.clear();
});

describe(`index.js on ${Platform.OS}`, () => {
  it('registers the name that the native projects start', () => {
    expect(appName).toBe('Jaeda');
  });

  it('shows Welcome when the keychain is empty', async () => {
    await launchApp();

    expect(screen.getByText('Measure for free.\nBuild better habits.')).toBeOnTheScreen();
  });

  it('restores the member from the keychain', async () => {
    await launchSignedInApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it("uses the platform's health store", async () => {
    const checkAvailability = Platform.select({
      android: healthConnectModule.getSdkStatus,
      default: healthKitModule.isAvailable as jest.Mock,
    });
    await launchSignedInApp();

    await act(async () => navigationRef.navigate('Devices'));

    const storeName = Platform.select({ android: 'Health Connect', default: 'Apple Health' });
    expect(await screen.findByText(storeName)).toBeOnTheScreen();
    await waitFor(() => expect(checkAvailability).toHaveReturned());
  });

  it('lists the stations', async () => {
    responseBodies.set('/stations', {
      items: [
        {
          id: '00000000-0000-4000-8000-000000000002',
          name: 'City Hall Station',
          address: '110 Sejong-daero',
          hours: '09:00–18:00',
          lat: 37.5665,
          lng: 126.978,
          metrics: ['systolic', 'diastolic'],
        },
      ],
    });
    await launchSignedInApp();

    fireEvent.press(screen.getByRole('tab', { name: 'Stations' }));

    expect(await screen.findByText('City Hall Station')).toBeOnTheScreen();
  });

  it('draws the member code', async () => {
    responseBodies.set('/member-codes', { code: '12345678', validForSeconds: 300 });
    await launchSignedInApp();

    await act(async () => navigationRef.navigate('MemberCode'));

    expect(await screen.findByRole('img', { name: /QR/ })).toBeOnTheScreen();
  });
});
