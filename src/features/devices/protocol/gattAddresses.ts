import type { GattAddress } from '../../../platform/bluetooth';

function expandSigUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function expandBandUuid(shortUuid: string): string {
  return `6a61${shortUuid}-6564-4a61-9e64-8f3c1b7d52e0`;
}

function createSigAddress(service: string, characteristic: string): GattAddress {
  return { serviceUuid: expandSigUuid(service), characteristicUuid: expandSigUuid(characteristic) };
}

function createBandAddress(characteristic: string): GattAddress {
  return {
    serviceUuid: expandBandUuid('0001'),
    characteristicUuid: expandBandUuid(characteristic),
  };
}

export const GATT = {
  heartRate: createSigAddress('180d', '2a37'),
  batteryLevel: createSigAddress('180f', '2a19'),
  currentTime: createSigAddress('1805', '2a2b'),
  weight: createSigAddress('181d', '2a9d'),
  bodyComposition: createSigAddress('181b', '2a9c'),
  xiaomiCurrentTime: createSigAddress('181b', '2a2b'),
  userControlPoint: createSigAddress('181c', '2a9f'),
  userBirthDate: createSigAddress('181c', '2a85'),
  userSex: createSigAddress('181c', '2a8c'),
  userHeight: createSigAddress('181c', '2a8e'),
  bandClock: createBandAddress('0002'),
  bandOwner: createBandAddress('0003'),
  bandHistoryRequest: createBandAddress('0004'),
  bandHistoryRecord: createBandAddress('0005'),
  bandLatestSequence: createBandAddress('0006'),
} as const;

/** The advertised services by which a scan recognizes each kind of device. */
export const SCAN_SERVICE_UUIDS = {
  band: [GATT.bandHistoryRecord.serviceUuid, GATT.heartRate.serviceUuid],
  scale: [GATT.weight.serviceUuid, GATT.bodyComposition.serviceUuid],
};
