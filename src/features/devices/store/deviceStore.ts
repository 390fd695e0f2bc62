import { createStore, type StoreApi } from 'zustand';
import type { Schemas } from '../../../services/api/types';

export type DeviceKind = Schemas['DeviceKind'];

/** The permission and the radio state combined. */
export type BluetoothStatus = 'checking' | 'requestable' | 'denied' | 'unsupported' | 'off' | 'on';

/** `unrecognized` and `refused` are final; the link retries from `disconnected`. */
export type LinkStatus = 'connecting' | 'connected' | 'disconnected' | 'unrecognized' | 'refused';

export type HealthStoreStatus =
  'checking' | 'unavailable' | 'updateRequired' | 'off' | 'denied' | 'on' | 'empty' | 'failed';

export interface UnconfirmedWeighIn {
  id: string;
  measuredAt: string;
  weightKg: number;
  lastWeightKg: number;
}

export interface DeviceState {
  bluetoothStatus: BluetoothStatus;
  linkStatuses: Record<DeviceKind, LinkStatus>;
  healthStoreStatus: HealthStoreStatus;
  isSyncing: boolean;
  liveHeartRate: number | null;
  unconfirmedWeighIn: UnconfirmedWeighIn | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    bluetoothStatus: 'checking',
    linkStatuses: { band: 'connecting', scale: 'connecting' },
    healthStoreStatus: 'checking',
    isSyncing: false,
    liveHeartRate: null,
    unconfirmedWeighIn: null,
  }));
}
