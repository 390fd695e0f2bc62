import { useEffect, useState } from 'react';
import { useDependencies } from '../../../platform/dependencies';
import { SCAN_SERVICE_UUIDS } from '../protocol/gattAddresses';
import type { NamedAdvertisement } from '../service/deviceService';
import type { DeviceKind } from '../store/deviceStore';

const SCAN_DURATION_MS = 20_000;

export interface DeviceScan {
  status: 'scanning' | 'finished' | 'failed';
  /** In order of discovery, so that rows do not move under the member's finger. */
  advertisements: NamedAdvertisement[];
  stopScan: () => void;
  restartScan: () => void;
}

/** Scans from mount until the timeout. Unnamed peripherals are left out: nobody can tell them apart. */
export function useDeviceScan(kind: DeviceKind): DeviceScan {
  const { bluetooth } = useDependencies();
  const [status, setStatus] = useState<DeviceScan['status']>('scanning');
  const [advertisements, setAdvertisements] = useState<NamedAdvertisement[]>([]);

  useEffect(() => {
    if (status !== 'scanning') {
      return;
    }
    const timeout = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    const stopRadioScan = bluetooth.scan(
      SCAN_SERVICE_UUIDS[kind],
      ({ bleId, name, rssi }) => {
        if (name) {
          setAdvertisements(found =>
            found.some(other => other.bleId === bleId) ? found : [...found, { bleId, name, rssi }],
          );
        }
      },
      () => setStatus('failed'),
    );
    return () => {
      clearTimeout(timeout);
      stopRadioScan();
    };
  }, [bluetooth, kind, status]);

  return {
    status,
    advertisements,
    stopScan: () => setStatus('finished'),
    restartScan() {
      setAdvertisements([]);
      setStatus('scanning');
    },
  };
}
