import { fromByteArray, toByteArray } from 'base64-js';
import { BleError, BleErrorCode, BleManager, State, type Device } from 'react-native-ble-plx';
import {
  UnknownPeripheralError,
  type Bluetooth,
  type BluetoothState,
  type GattAddress,
  type GattConnection,
} from '../bluetooth';

const CONNECT_TIMEOUT_MS = 10_000;

const STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

const UNKNOWN_PERIPHERAL_CODES = [BleErrorCode.DeviceNotFound, BleErrorCode.InvalidIdentifiers];

function formatAddress({ serviceUuid, characteristicUuid }: GattAddress): string {
  return `${serviceUuid}/${characteristicUuid}`.toLowerCase();
}

async function discoverAddresses(device: Device): Promise<Set<string>> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map(service => service.characteristics()));
  return new Set(
    characteristics
      .flat()
      .map(({ serviceUUID, uuid }) =>
        formatAddress({ serviceUuid: serviceUUID, characteristicUuid: uuid }),
      ),
  );
}

async function disconnectDevice(device: Device): Promise<void> {
  // cancelConnection rejects when the link is already closed, which is the requested outcome.
  await device.cancelConnection().catch(() => undefined);
}

function createConnection(device: Device, addresses: Set<string>): GattConnection {
  const disconnectListeners = new Set<() => void>();
  // The library's subscription is per device id, and would outlive this connection.
  const disconnection = device.onDisconnected(notifyDisconnect);

  function notifyDisconnect(): void {
    const listeners = [...disconnectListeners];
    disconnectListeners.clear();
    disconnection.remove();
    listeners.forEach(listener => listener());
  }

  return {
    hasCharacteristic: address => addresses.has(formatAddress(address)),
    async read({ serviceUuid, characteristicUuid }) {
      const { value } = await device.readCharacteristicForService(serviceUuid, characteristicUuid);
      return toByteArray(value ?? '');
    },
    async write({ serviceUuid, characteristicUuid }, bytes) {
      await device.writeCharacteristicWithResponseForService(
        serviceUuid,
        characteristicUuid,
        fromByteArray(bytes),
      );
    },
    subscribe({ serviceUuid, characteristicUuid }, onFrame) {
      // A monitor error means removal or a closed link; onDisconnect reports the latter.
      const subscription = device.monitorCharacteristicForService(
        serviceUuid,
        characteristicUuid,
        (_error, characteristic) => {
          if (characteristic?.value) {
            onFrame(toByteArray(characteristic.value));
          }
        },
      );
      return () => subscription.remove();
    },
    onDisconnect(listener) {
      disconnectListeners.add(listener);
      return () => disconnectListeners.delete(listener);
    },
    async disconnect() {
      await disconnectDevice(device);
      // iOS reports no disconnection when the radio is switched off.
      notifyDisconnect();
    },
  };
}

export function createBlePlxBluetooth(): Bluetooth {
  let manager: BleManager | undefined;
  // Constructing the manager shows iOS's permission prompt, so it waits for the first use.
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    watchState(listener) {
      const subscription = getManager().onStateChange(state => listener(STATES[state]), true);
      return () => subscription.remove();
    },
    scan(serviceUuids, onAdvertisement, onError) {
      getManager()
        .startDeviceScan(serviceUuids, null, (error, device) => {
          if (error) {
            onError(error);
          } else if (device) {
            onAdvertisement({
              bleId: device.id,
              name: device.localName ?? device.name,
              rssi: device.rssi,
            });
          }
        })
        .catch(onError);
      return () => {
        getManager().stopDeviceScan().catch(onError);
      };
    },
    async connect(bleId) {
      const device = await getManager()
        .connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS })
        .catch((error: unknown) => {
          const isUnknown =
            error instanceof BleError && UNKNOWN_PERIPHERAL_CODES.includes(error.errorCode);
          throw isUnknown ? new UnknownPeripheralError(bleId) : error;
        });
      try {
        return createConnection(device, await discoverAddresses(device));
      } catch (error) {
        await disconnectDevice(device);
        throw error;
      }
    },
  };
}
