import { MINUTE_MS } from '../../../constants/time';
import type { BodyProfile } from '../drivers/scaleConsent';
import { BandSync } from './BandSync';
import { BluetoothMonitor } from './BluetoothMonitor';
import type { DeviceLink } from './DeviceLink';
import type { Device } from './deviceService';
import { HealthStoreSync } from './HealthStoreSync';
import { createScaleLink } from './scaleLink';
import type { SyncContext } from './syncContext';
import { WeighInRecorder } from './WeighInRecorder';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

type SyncScope = 'band' | 'all';

/** Coordinates one account's band, scale and health store. Only one sync runs at a time. */
export class DeviceSync {
  readonly bluetoothMonitor: BluetoothMonitor;
  readonly healthStoreSync: HealthStoreSync;
  readonly weighInRecorder: WeighInRecorder;
  private bandSync: BandSync | null = null;
  private scaleLink: DeviceLink | null = null;
  private requestedScope: SyncScope | null = null;
  private activeRun: Promise<void> | null = null;

  constructor(readonly context: SyncContext) {
    this.bluetoothMonitor = new BluetoothMonitor(context);
    this.healthStoreSync = new HealthStoreSync(context);
    this.weighInRecorder = new WeighInRecorder(context);
  }

  /** Syncs now and every 15 minutes. Returns the function that stops it. */
  startSchedule(): () => void {
    this.bluetoothMonitor.start();
    this.syncNow();
    this.weighInRecorder.reviewPending();
    const timer = setInterval(() => this.syncNow(), SYNC_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      this.bluetoothMonitor.stop();
    };
  }

  /** Returns the function that disconnects. */
  connectBand(device: Device): () => void {
    const bandSync = new BandSync(this.context, device, () => this.requestSync('band'));
    this.bandSync = bandSync;
    bandSync.link.connect();
    return () => {
      this.bandSync = null;
      bandSync.link.close();
    };
  }

  /** Returns the function that disconnects. */
  connectScale(device: Device, profile: BodyProfile): () => void {
    const link = createScaleLink(this.context, device, profile, this.weighInRecorder);
    this.scaleLink = link;
    link.connect();
    return () => {
      this.scaleLink = null;
      link.close();
    };
  }

  /** Resolves when the samples are uploaded or have to wait. Each source reports its own failure. */
  syncNow(): Promise<void> {
    return this.requestSync('all');
  }

  /** Requests made during a run are combined into one further run, which sees the newer data. */
  private requestSync(scope: SyncScope): Promise<void> {
    this.requestedScope = this.requestedScope === 'all' ? 'all' : scope;
    // Starting in a microtask assigns activeRun before the run can request another sync.
    this.activeRun ??= Promise.resolve().then(() => this.runRequestedSyncs());
    return this.activeRun;
  }

  private async runRequestedSyncs(): Promise<void> {
    const { account, deviceStore } = this.context;
    deviceStore.setState({ isSyncing: true });
    while (this.requestedScope !== null) {
      const scope = this.requestedScope;
      this.requestedScope = null;
      await Promise.allSettled([
        this.bandSync?.sync(),
        ...(scope === 'all' ? this.syncOtherSources() : []),
      ]);
      await account.queue.flush();
    }
    this.activeRun = null;
    deviceStore.setState({ isSyncing: false });
  }

  private syncOtherSources(): Promise<void>[] {
    this.scaleLink?.connect();
    return [this.bluetoothMonitor.checkPermission(), this.healthStoreSync.sync()];
  }
}
