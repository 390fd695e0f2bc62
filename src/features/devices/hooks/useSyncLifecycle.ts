import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useCurrentUser } from '../../../services/account/useCurrentUser';
import type { DeviceKind } from '../store/deviceStore';
import { useDevices } from './useDevices';
import { useDeviceState, useDeviceSync } from './useDeviceSync';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS is `inactive` under a permission prompt, which must not drop a connection. */
function getIsForeground(): boolean {
  return AppState.currentState !== 'background';
}

function useDeviceConnection(kind: DeviceKind, isEnabled: boolean): void {
  const sync = useDeviceSync();
  const { birthDate, sex, heightCm } = useCurrentUser();
  const device = useDevices().data?.find(candidate => candidate.kind === kind);

  const connectDevice = useEffectEvent(() => {
    if (device?.kind === 'band') {
      return sync.connectBand(device);
    }
    return device && birthDate && sex && heightCm
      ? sync.connectScale(device, { birthDate, sex, heightCm })
      : undefined;
  });

  // A new battery level or sync time changes `device`, and must not cause a reconnection.
  useEffect(
    () => (isEnabled ? connectDevice() : undefined),
    [sync, isEnabled, device?.id, device?.pairedAt],
  );
}

/** Runs the sync schedule and keeps the paired devices connected while the app is in the foreground. */
export function useSyncLifecycle(): void {
  const sync = useDeviceSync();
  const isForeground = useSyncExternalStore(subscribeToAppState, getIsForeground);
  const isBluetoothOn = useDeviceState(state => state.bluetoothStatus === 'on');

  useEffect(() => (isForeground ? sync.startSchedule() : undefined), [sync, isForeground]);
  // Returning from `inactive` does not restart the schedule, but may follow a permission prompt.
  useOnForeground(() => sync.bluetoothMonitor.checkPermission());
  useDeviceConnection('band', isForeground && isBluetoothOn);
  useDeviceConnection('scale', isForeground && isBluetoothOn);
}
