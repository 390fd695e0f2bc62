import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useDependencies } from '../../../platform/dependencies';
import type { Account } from '../../../services/account/account';
import { useAccount } from '../../../services/account/AccountContext';
import { DeviceSync } from '../service/DeviceSync';
import { createDeviceStore, type DeviceState } from '../store/deviceStore';

/** Keyed by account, so that the next member on this phone starts from nothing. */
const syncByAccount = new WeakMap<Account, DeviceSync>();

export function useDeviceSync(): DeviceSync {
  const account = useAccount();
  const { bluetooth, healthStore, permissions } = useDependencies();
  const sync =
    syncByAccount.get(account) ??
    new DeviceSync({
      account,
      bluetooth,
      healthStore,
      permissions,
      deviceStore: createDeviceStore(),
    });
  syncByAccount.set(account, sync);
  return sync;
}

export function useDeviceState<T>(selector: (state: DeviceState) => T): T {
  return useStore(useDeviceSync().context.deviceStore, selector);
}

/** The connected band's current rate in bpm, or null. Only the calling component re-renders. */
export function useLiveHeartRate(): number | null {
  return useDeviceState(state => state.liveHeartRate);
}

/** Returns a function that syncs every source. It resolves after the upload and never rejects. */
export function useSyncNow(): () => Promise<void> {
  const sync = useDeviceSync();
  return useCallback(() => sync.syncNow(), [sync]);
}
