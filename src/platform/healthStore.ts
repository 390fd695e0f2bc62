export type HealthStoreProvider = 'healthConnect' | 'healthKit';

export type HealthStoreAvailability = 'available' | 'updateRequired' | 'unavailable';

/** HealthKit never discloses a read denial: it answers as an empty store would. */
export type HealthStoreAccess = 'granted' | 'denied' | 'undisclosed';

/** A half-open interval in epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface StepBucket extends TimeRange {
  stepCount: number;
}

export interface HeartRateReading {
  timeMs: number;
  bpm: number;
}

export interface HealthStore {
  readonly provider: HealthStoreProvider;
  getAvailability(): Promise<HealthStoreAvailability>;
  getAccess(): Promise<HealthStoreAccess>;
  /** Asks for read access to steps and heart rate. */
  requestAccess(): Promise<HealthStoreAccess>;
  /** The platform's aggregates for each hour from `range.startMs`, without hand-typed steps. */
  readHourlySteps(range: TimeRange): Promise<StepBucket[]>;
  readHeartRates(range: TimeRange): Promise<HeartRateReading[]>;
  /** Opens the screen where the member grants access. */
  openSettings(): Promise<void>;
  /** Opens the screen where the member installs or updates the store. */
  openUpdatePage(): Promise<void>;
}
