import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../permissions';

const ANDROID_12_API_LEVEL = 31;

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

function listNativePermissions(name: 'bluetooth' | 'location'): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'bluetooth' ? IOS.BLUETOOTH : IOS.LOCATION_WHEN_IN_USE];
  }
  if (name === 'location') {
    return [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION];
  }
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

/** An approximate position is enough for location, while Bluetooth needs each of its permissions. */
function combineStatuses(
  name: 'bluetooth' | 'location',
  results: Record<Permission, NativeStatus>,
): PermissionStatus {
  const statuses = Object.values(results).map(status => STATUSES[status]);
  if (name === 'location' && statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.find(status => status !== 'granted') ?? 'granted';
}

export const permissions: Permissions = {
  async check(name) {
    if (name === 'notifications') {
      return STATUSES[(await checkNotifications()).status];
    }
    return combineStatuses(name, await checkMultiple(listNativePermissions(name)));
  },
  async request(name) {
    if (name === 'notifications') {
      return STATUSES[(await requestNotifications(['alert', 'sound'])).status];
    }
    return combineStatuses(name, await requestMultiple(listNativePermissions(name)));
  },
  openSettings: () => openSettings('application'),
};
