import type { KeyValueStore } from '../../platform/storage';
import type { Schemas } from '../api/types';

export type PushEvent = Schemas['Event'];
export type PushListener = (event: PushEvent) => void;

/** Delivers the server's events for one account. */
export interface PushChannel {
  /** `onSession` receives measurement session and redemption events. Returns the unsubscribe function. */
  subscribe(onSession: PushListener): () => void;
  /** Starts delivery to this device, or renews it. Events missed in the meantime follow. */
  registerDevice(): void;
  /** Stops delivery until the next `registerDevice`. */
  close(): void;
}

export interface PushChannelOptions {
  apiUrl: string;
  token: string;
  /** The account's store, which keeps the delivery position across restarts. */
  store: KeyValueStore;
  onTokenInvalid: () => void;
}

export type PushChannelFactory = (options: PushChannelOptions) => PushChannel;
