import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStore } from '../storage';

export interface Keychain {
  read(service: string): Promise<string | null>;
  write(service: string, secret: string): Promise<void>;
  remove(service: string): Promise<void>;
}

const INSTALLATION_MARKER_KEY = 'isInstalled';
const USERNAME = 'jaeda';

/** Keychain items survive an iOS reinstall, while `deviceStore` does not. */
async function clearAfterReinstall(deviceStore: KeyValueStore): Promise<void> {
  if (deviceStore.getString(INSTALLATION_MARKER_KEY)) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({ service })));
  deviceStore.set(INSTALLATION_MARKER_KEY, 'true');
}

export function createKeychain(deviceStore: KeyValueStore): Keychain {
  return {
    async read(service) {
      await clearAfterReinstall(deviceStore);
      const item = await getGenericPassword({ service });
      return item ? item.password : null;
    },
    async write(service, secret) {
      await clearAfterReinstall(deviceStore);
      const result = await setGenericPassword(USERNAME, secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`keychain refused to store service "${service}"`);
      }
    },
    async remove(service) {
      await resetGenericPassword({ service });
    },
  };
}
