import type { BluetoothState } from '../../../platform/bluetooth';
import type { PermissionStatus } from '../../../platform/permissions';
import type { BluetoothStatus } from '../store/deviceStore';
import type { SyncContext } from './syncContext';

const STATUS_BY_STATE: Record<BluetoothState, BluetoothStatus> = {
  on: 'on',
  off: 'off',
  unauthorized: 'denied',
  unsupported: 'unsupported',
  unknown: 'checking',
};

const STATUS_BY_PERMISSION = {
  requestable: 'requestable',
  blocked: 'denied',
  unavailable: 'unsupported',
} as const;

/** Keeps `bluetoothStatus` current. It uses the radio only with permission, to cause no prompt. */
export class BluetoothMonitor {
  private stopWatching: (() => void) | null = null;
  private isStarted = false;

  constructor(private readonly context: SyncContext) {}

  /** Lets a permission check watch the radio. A check that finishes after `stop` does not. */
  start(): void {
    this.isStarted = true;
  }

  async checkPermission(): Promise<void> {
    const permission = await this.context.permissions.check('bluetooth');
    // Android reports a denied permission as requestable, which must not hide the explanation.
    const isStillDenied =
      permission === 'requestable' &&
      this.context.deviceStore.getState().bluetoothStatus === 'denied';
    this.applyPermission(isStillDenied ? 'blocked' : permission);
  }

  async requestPermission(): Promise<void> {
    const permission = await this.context.permissions.request('bluetooth');
    this.applyPermission(permission === 'requestable' ? 'blocked' : permission);
  }

  stop(): void {
    this.isStarted = false;
    this.unwatchRadio();
  }

  private watchRadio(): void {
    const { bluetooth, deviceStore } = this.context;
    if (this.isStarted) {
      this.stopWatching ??= bluetooth.watchState(state =>
        deviceStore.setState({ bluetoothStatus: STATUS_BY_STATE[state] }),
      );
    }
  }

  private unwatchRadio(): void {
    this.stopWatching?.();
    this.stopWatching = null;
  }

  private applyPermission(permission: PermissionStatus): void {
    if (permission === 'granted') {
      this.watchRadio();
    } else {
      this.unwatchRadio();
      this.context.deviceStore.setState({ bluetoothStatus: STATUS_BY_PERMISSION[permission] });
    }
  }
}
