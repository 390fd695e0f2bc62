import type {
  HealthStore,
  HealthStoreAccess,
  HealthStoreAvailability,
  HealthStoreProvider,
  HeartRateReading,
  StepBucket,
  TimeRange,
} from '../../src/platform/healthStore';

const HOUR_MS = 3_600_000;

/** An initially empty health store that behaves as either platform's. */
export class FakeHealthStore implements HealthStore {
  provider: HealthStoreProvider = 'healthConnect';
  availability: HealthStoreAvailability = 'available';
  /** The member's answer to the permission prompt. Clearing it also revokes earlier access. */
  isAccessAllowed = true;
  readonly openedPages: ('settings' | 'update')[] = [];

  private readonly stepCountByHour = new Map<number, number>();
  private readonly heartRates: HeartRateReading[] = [];

  addSteps(stepCount: number, timeMs = Date.now()): void {
    const hourMs = timeMs - (timeMs % HOUR_MS);
    this.stepCountByHour.set(hourMs, (this.stepCountByHour.get(hourMs) ?? 0) + stepCount);
  }

  addHeartRate(bpm: number, timeMs = Date.now()): void {
    this.heartRates.push({ timeMs, bpm });
  }

  async getAvailability(): Promise<HealthStoreAvailability> {
    return this.availability;
  }

  async getAccess(): Promise<HealthStoreAccess> {
    if (this.provider === 'healthKit') {
      return 'undisclosed';
    }
    return this.isAccessAllowed ? 'granted' : 'denied';
  }

  requestAccess(): Promise<HealthStoreAccess> {
    return this.getAccess();
  }

  async readHourlySteps(range: TimeRange): Promise<StepBucket[]> {
    return [...this.stepCountByHour]
      .filter(([startMs]) => this.isReadable(startMs, range))
      .map(([startMs, stepCount]) => ({ startMs, endMs: startMs + HOUR_MS, stepCount }));
  }

  async readHeartRates(range: TimeRange): Promise<HeartRateReading[]> {
    return this.heartRates.filter(({ timeMs }) => this.isReadable(timeMs, range));
  }

  async openSettings(): Promise<void> {
    this.openedPages.push('settings');
  }

  async openUpdatePage(): Promise<void> {
    this.openedPages.push('update');
  }

  private isReadable(timeMs: number, { startMs, endMs }: TimeRange): boolean {
    return this.isAccessAllowed && timeMs >= startMs && timeMs <= endMs;
  }
}
