import { invalidateRoots } from '../../../services/query/queryRoots';
import type { HealthStoreStatus } from '../store/deviceStore';
import { createStoredValue, type StoredValue } from '../store/storedValue';
import {
  computeReadRange,
  createHeartRateSamples,
  createStepSamples,
  selectChangedSamples,
  type HourDigests,
} from './healthStoreSamples';
import { enqueueSamples } from './queueKinds';
import type { SyncContext } from './syncContext';

interface LastRead {
  timeMs: number;
  digests: HourDigests;
}

/** Moves the phone's steps and heart rate into the offline queue, and publishes the store's status. */
export class HealthStoreSync {
  private readonly isEnabled: StoredValue<boolean>;
  private readonly lastRead: StoredValue<LastRead | null>;

  constructor(private readonly context: SyncContext) {
    this.isEnabled = createStoredValue(context.account.store, 'isHealthStoreEnabled', false);
    this.lastRead = createStoredValue<LastRead | null>(
      context.account.store,
      'lastHealthStoreRead',
      null,
    );
  }

  /** Stays enabled after a denial, so that access granted in the settings takes effect by itself. */
  async enable(): Promise<void> {
    const access = await this.context.healthStore.requestAccess().catch(() => null);
    this.isEnabled.set(true);
    if (access === null) {
      return this.setStatus('failed');
    }
    this.setStatus(access === 'denied' ? 'denied' : 'on');
  }

  disable(): void {
    this.isEnabled.set(false);
    this.setStatus('off');
  }

  async sync(): Promise<void> {
    const status = await this.importSamples().catch((): HealthStoreStatus => 'failed');
    const isUsable = status !== 'unavailable' && status !== 'updateRequired';
    // The member may have switched it off during the read.
    this.setStatus(isUsable && !this.isEnabled.get() ? 'off' : status);
  }

  private async importSamples(): Promise<HealthStoreStatus> {
    const { account, healthStore } = this.context;
    const availability = await healthStore.getAvailability();
    if (availability !== 'available') {
      return availability;
    }
    if (!this.isEnabled.get()) {
      return 'off';
    }
    if ((await healthStore.getAccess()) === 'denied') {
      return 'denied';
    }

    const lastRead = this.lastRead.get();
    const range = computeReadRange(Date.now(), lastRead?.timeMs ?? null);
    const samples = [
      ...createStepSamples(await healthStore.readHourlySteps(range), range.endMs),
      ...createHeartRateSamples(await healthStore.readHeartRates(range)),
    ];
    if (!this.isEnabled.get()) {
      return 'off';
    }
    if (samples.length === 0) {
      // A HealthKit denial reads as empty, so this range is read again once there is access.
      return 'empty';
    }
    const { changedSamples, digests } = selectChangedSamples(samples, lastRead?.digests ?? {});
    enqueueSamples(account, changedSamples, { origin: 'healthStore' });
    this.lastRead.set({ timeMs: range.endMs, digests });
    if (changedSamples.length === 0) {
      await this.recordEmptySync();
    }
    return 'on';
  }

  /** Advances the sync time that Home shows. It is not queued, because the next sync supersedes it. */
  private async recordEmptySync(): Promise<void> {
    const { api, queryClient } = this.context.account;
    await api.post('/device-samples', { body: { samples: [] } }).catch(() => undefined);
    invalidateRoots(queryClient, ['home']);
  }

  private setStatus(healthStoreStatus: HealthStoreStatus): void {
    this.context.deviceStore.setState({ healthStoreStatus });
  }
}
