import { useReducer, type ReactElement } from 'react';
import type { PermissionName } from '../../../src/platform/permissions';
import { ActionButton, ControlGroup, Toggle, type ControlProps } from './parts';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Deny location'],
  ['bluetooth', 'Deny Bluetooth'],
  ['notifications', 'Deny notifications'],
];

export function PhoneControls({ standIns }: ControlProps): ReactElement {
  const { connectivity, permissions } = standIns;
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const phoneWindow = window.frames[0];

  function setOffline(isOffline: boolean) {
    connectivity.setOnline(!isOffline);
    rerender();
  }

  function setDenied(name: PermissionName, isDenied: boolean) {
    permissions.setStatus(name, isDenied ? 'blocked' : 'granted');
    // The app checks its permissions again on a return to the foreground.
    phoneWindow.document.dispatchEvent(new Event('visibilitychange'));
    rerender();
  }

  function reinstallApp() {
    localStorage.clear();
    phoneWindow.location.reload();
  }

  return (
    <ControlGroup title="Phone">
      <Toggle label="Offline" checked={!connectivity.isOnline} onChange={setOffline} />
      {PERMISSION_LABELS.map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          checked={permissions.getStatus(name) === 'blocked'}
          onChange={isDenied => setDenied(name, isDenied)}
        />
      ))}
      <ActionButton label="Restart the app" onClick={() => phoneWindow.location.reload()} />
      <ActionButton label="Reinstall the app" onClick={reinstallApp} />
    </ControlGroup>
  );
}
