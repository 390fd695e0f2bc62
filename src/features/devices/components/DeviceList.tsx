import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useDeviceState, useDeviceSync } from '../hooks/useDeviceSync';
import type { Device } from '../service/deviceService';
import type { DeviceKind } from '../store/deviceStore';
import { BluetoothNotice } from './BluetoothNotice';
import { PairedDeviceCard } from './PairedDeviceCard';
import { ScanCard } from './ScanCard';
import { UnpairedDeviceCard } from './UnpairedDeviceCard';
import { UnpairSheet } from './UnpairSheet';

const DEVICE_KINDS: DeviceKind[] = ['band', 'scale'];

export function DeviceList({ devices }: { devices: Device[] }): ReactElement {
  const { bluetoothMonitor } = useDeviceSync();
  const bluetoothStatus = useDeviceState(state => state.bluetoothStatus);
  const isOnline = useIsOnline();
  const [scanKind, setScanKind] = useState<DeviceKind | null>(null);
  const [deviceToUnpair, setDeviceToUnpair] = useState<Device | null>(null);
  const canScan = isOnline && (bluetoothStatus === 'on' || bluetoothStatus === 'requestable');

  async function startScan(kind: DeviceKind): Promise<void> {
    await bluetoothMonitor.requestPermission();
    setScanKind(kind);
  }

  function renderCard(kind: DeviceKind): ReactElement {
    const device = devices.find(candidate => candidate.kind === kind);
    const scanProps = { canScan, onScan: () => startScan(kind) };
    if (kind === scanKind && bluetoothStatus === 'on') {
      return <ScanCard key={kind} kind={kind} onClose={() => setScanKind(null)} />;
    }
    return device ? (
      <PairedDeviceCard
        key={kind}
        device={device}
        onUnpair={() => setDeviceToUnpair(device)}
        {...scanProps}
      />
    ) : (
      <UnpairedDeviceCard key={kind} kind={kind} {...scanProps} />
    );
  }

  return (
    <>
      <BluetoothNotice hasPairedDevice={devices.length > 0} />
      {DEVICE_KINDS.map(renderCard)}
      {deviceToUnpair && (
        <UnpairSheet
          key={deviceToUnpair.id}
          device={deviceToUnpair}
          onHidden={() => setDeviceToUnpair(null)}
        />
      )}
    </>
  );
}
