import { UnknownPeripheralError, type GattConnection } from '../../../platform/bluetooth';
import { BandOwnerMismatchError } from '../drivers/bandHistory';
import { ScaleRegistrationError } from '../drivers/scaleConsent';
import type { LinkStatus } from '../store/deviceStore';
import type { Device } from './deviceService';
import type { SyncContext } from './syncContext';

interface LinkOptions {
  /** Runs on each new connection. A rejection closes that connection. */
  setUpConnection: (connection: GattConnection) => Promise<void>;
  getRetryDelayMs: (failureCount: number) => number;
}

function classifyFailure(error: unknown): LinkStatus {
  if (error instanceof UnknownPeripheralError || error instanceof BandOwnerMismatchError) {
    return 'unrecognized';
  }
  return error instanceof ScaleRegistrationError ? 'refused' : 'disconnected';
}

/** Keeps one paired device connected until `close`, and publishes its `LinkStatus`. */
export class DeviceLink {
  private connection: GattConnection | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isActive = false;
  private isClosed = false;

  constructor(
    private readonly context: SyncContext,
    private readonly device: Device,
    private readonly options: LinkOptions,
  ) {}

  /** Connects now, skipping any retry delay. */
  connect(): void {
    if (this.connection === null) {
      this.setStatus('connecting');
    }
    this.runConnection();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.connection?.disconnect();
  }

  private async runConnection(): Promise<void> {
    if (this.isActive || this.isClosed) {
      return;
    }
    this.isActive = true;
    clearTimeout(this.retryTimer);
    const status = await this.holdConnection().then(
      (): LinkStatus => 'disconnected',
      classifyFailure,
    );
    await this.connection?.disconnect();
    this.connection = null;
    this.isActive = false;
    this.setStatus(status);
    if (status === 'disconnected' && !this.isClosed) {
      this.failureCount += 1;
      this.retryTimer = setTimeout(
        () => this.runConnection(),
        this.options.getRetryDelayMs(this.failureCount),
      );
    }
  }

  /** Resolves when the connection has closed. */
  private async holdConnection(): Promise<void> {
    const connection = await this.context.bluetooth.connect(this.device.bleId);
    this.connection = connection;
    if (this.isClosed) {
      return;
    }
    const disconnection = new Promise<void>(resolve => connection.onDisconnect(resolve));
    await this.options.setUpConnection(connection);
    this.failureCount = 0;
    this.setStatus('connected');
    await disconnection;
  }

  private setStatus(status: LinkStatus): void {
    if (!this.isClosed) {
      this.context.deviceStore.setState(({ linkStatuses }) => ({
        linkStatuses: { ...linkStatuses, [this.device.kind]: status },
      }));
    }
  }
}
