import type { ReactElement } from 'react';
import { LocationControls } from './LocationControls';
import { BluetoothControls, HealthStoreControls } from './DeviceControls';
import { LoginControls } from './LoginControls';
import { NotificationControls } from './NotificationControls';
import type { ControlProps } from './parts';
import { PhoneControls } from './PhoneControls';
import { StationControls } from './StationControls';

export function ControlsPanel({ standIns }: ControlProps): ReactElement {
  return (
    <div className="control-groups">
      <LoginControls standIns={standIns} />
      <StationControls standIns={standIns} />
      <BluetoothControls standIns={standIns} />
      <HealthStoreControls standIns={standIns} />
      <PhoneControls standIns={standIns} />
      <LocationControls standIns={standIns} />
      <NotificationControls standIns={standIns} />
    </div>
  );
}
