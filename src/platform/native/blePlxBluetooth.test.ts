import { BleError, BleErrorCode } from 'react-native-ble-plx';
import { UnknownPeripheralError } from '../bluetooth';
import { createBlePlxBluetooth } from './blePlxBluetooth';

const mockConnectToDevice = jest.fn();
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => ({ connectToDevice: mockConnectToDevice })),
}));

const ADDRESS = { serviceUuid: '180f', characteristicUuid: '2a19' };

function mockDevice() {
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [
      { characteristics: async () => [{ serviceUUID: '180F', uuid: '2A19' }] },
    ],
    readCharacteristicForService: async () => ({ value: 'Ug==' }),
    writeCharacteristicWithResponseForService: jest.fn(),
    onDisconnected: jest.fn((_listener: () => void) => ({ remove: jest.fn() })),
    cancelConnection: jest.fn(async () => undefined),
  };
  mockConnectToDevice.mockResolvedValue(device);
  return device;
}

it('finds a discovered characteristic in any letter case', async () => {
  mockDevice();
  const connection = await createBlePlxBluetooth().connect('band');
  expect(connection.hasCharacteristic(ADDRESS)).toBe(true);
});

it('decodes a read from base64', async () => {
  mockDevice();
  const connection = await createBlePlxBluetooth().connect('band');
  expect(Array.from(await connection.read(ADDRESS))).toEqual([82]);
});

it('encodes a write as base64', async () => {
  const device = mockDevice();
  const connection = await createBlePlxBluetooth().connect('band');
  await connection.write(ADDRESS, Uint8Array.of(1, 255));
  expect(device.writeCharacteristicWithResponseForService).toHaveBeenCalledWith(
    '180f',
    '2a19',
    'Af8=',
  );
});

it('reports a disconnection once', async () => {
  const device = mockDevice();
  const connection = await createBlePlxBluetooth().connect('band');
  const listener = jest.fn();
  connection.onDisconnect(listener);
  device.onDisconnected.mock.lastCall?.[0]();
  await connection.disconnect();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('disconnects when service discovery fails', async () => {
  const device = mockDevice();
  device.discoverAllServicesAndCharacteristics.mockRejectedValue(new Error('discovery failed'));
  await expect(createBlePlxBluetooth().connect('band')).rejects.toThrow('discovery failed');
  expect(device.cancelConnection).toHaveBeenCalledTimes(1);
});

it('reports an id that this phone does not know', async () => {
  mockConnectToDevice.mockRejectedValue(
    Object.assign(Object.create(BleError.prototype), { errorCode: BleErrorCode.DeviceNotFound }),
  );
  await expect(createBlePlxBluetooth().connect('band')).rejects.toThrow(UnknownPeripheralError);
});
