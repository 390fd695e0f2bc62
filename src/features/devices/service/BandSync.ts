import { MINUTE_MS } from '../../../constants/time';
import type { GattConnection } from '../../../platform/bluetooth';
import { computeBackoffMs } from '../../../utils/backoff';
import { downloadHistory, hasHistoryService, prepareBand } from '../drivers/bandHistory';
import { readBatteryLevel } from '../drivers/battery';
import { subscribeToHeartRate } from '../drivers/heartRate';
import { GATT } from '../protocol/gattAddresses';
import { createStoredValue } from '../store/storedValue';
import { DeviceLink } from './DeviceLink';
import { recordDeviceSync, type Device } from './deviceService';
import { enqueueSamples, type Sample } from './queueKinds';
import type { SyncContext } from './syncContext';

/** A band that is taken off stays connected but stops sending valid rates. */
const LIVE_HEART_RATE_TIMEOUT_MS = 15_000;

interface BandSession {
  connection: GattConnection;
  /** Null for a standard band, which has no history. */
  pairedAtMs: number | null;
}

/** Moves one band's history and live heart rate into the offline queue. */
export class BandSync {
  readonly link: DeviceLink;
  private session: BandSession | null = null;
  private storedMinuteIndex: number | null = null;
  private heartRateTimeout: ReturnType<typeof setTimeout> | undefined;

  /** `requestSync` is called when the band connects or announces new records. */
  constructor(
    private readonly context: SyncContext,
    private readonly device: Device,
    private readonly requestSync: () => void,
  ) {
    this.link = new DeviceLink(context, device, {
      setUpConnection: connection => this.setUpConnection(connection),
      getRetryDelayMs: computeBackoffMs,
    });
  }

  /** Without a connection this only reconnects, and the new connection requests its own sync. */
  async sync(): Promise<void> {
    const { session } = this;
    if (session === null) {
      return this.link.connect();
    }
    try {
      if (session.pairedAtMs !== null) {
        await this.downloadRecords(session.connection, session.pairedAtMs);
      }
      await recordDeviceSync(
        this.context.account,
        this.device.id,
        await readBatteryLevel(session.connection),
      );
    } catch {
      // The link reports the lost connection, and the next one resumes the download.
      await session.connection.disconnect();
    }
  }

  private async setUpConnection(connection: GattConnection): Promise<void> {
    connection.onDisconnect(() => {
      this.session = null;
      this.clearLiveHeartRate();
    });
    const pairedAtMs = hasHistoryService(connection)
      ? await prepareBand(connection, this.context.account.userId)
      : null;
    if (pairedAtMs !== null) {
      connection.subscribe(GATT.bandLatestSequence, this.requestSync);
    }
    subscribeToHeartRate(connection, bpm => this.handleHeartRate(bpm));
    this.session = { connection, pairedAtMs };
    this.requestSync();
  }

  private downloadRecords(connection: GattConnection, pairedAtMs: number): Promise<void> {
    const storedSequence = createStoredValue(
      this.context.account.store,
      `lastSequence.${this.device.bleId}`,
      0,
    );
    return downloadHistory(connection, {
      pairedAtMs,
      lastSequence: storedSequence.get(),
      storeChunk: (samples, lastSequence) => {
        this.enqueue(samples);
        storedSequence.set(lastSequence);
      },
    });
  }

  private handleHeartRate(bpm: number): void {
    this.context.deviceStore.setState({ liveHeartRate: bpm });
    clearTimeout(this.heartRateTimeout);
    this.heartRateTimeout = setTimeout(() => this.clearLiveHeartRate(), LIVE_HEART_RATE_TIMEOUT_MS);

    const nowMs = Date.now();
    const minuteIndex = Math.floor(nowMs / MINUTE_MS);
    if (minuteIndex !== this.storedMinuteIndex) {
      this.storedMinuteIndex = minuteIndex;
      this.enqueue([{ type: 'heartRate', startMs: nowMs, endMs: nowMs, value: bpm }]);
    }
  }

  private clearLiveHeartRate(): void {
    clearTimeout(this.heartRateTimeout);
    this.context.deviceStore.setState({ liveHeartRate: null });
  }

  private enqueue(samples: Sample[]): void {
    enqueueSamples(this.context.account, samples, { origin: 'band', deviceId: this.device.id });
  }
}
