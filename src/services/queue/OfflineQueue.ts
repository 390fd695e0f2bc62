import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { KeyValueStore } from '../../platform/storage';
import { computeBackoffMs } from '../../utils/backoff';
import { toApiError, type ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import type { QueueKind } from './queueKind';
import { QueueLog, type QueueEntry } from './QueueLog';

interface OfflineQueueOptions {
  api: ApiClient;
  kinds: readonly QueueKind[];
  queryClient: QueryClient;
  store: KeyValueStore;
  /** Called for each entry that is dropped because the server refused it. */
  onRefused: (error: ApiError) => void;
}

/** Sends one account's deferred writes in order, and keeps each until the server has answered. */
export class OfflineQueue {
  readonly log: QueueLog;
  private readonly options: OfflineQueueOptions;
  private readonly unsubscribeFromConnectivity: () => void;
  private activeFlush?: Promise<void>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isClosed = false;

  constructor(options: OfflineQueueOptions) {
    this.options = options;
    this.log = new QueueLog(options.store);
    this.unsubscribeFromConnectivity = onlineManager.subscribe(() => this.flush());
  }

  /** Stores the entry before it returns. A closed queue ignores it, as the account's store does. */
  enqueue<Payload>(kind: QueueKind<Payload>, payload: Payload): void {
    if (this.isClosed) {
      return;
    }
    if (!this.findKind(kind.name)) {
      throw new Error(`cannot enqueue kind "${kind.name}": it is not listed in queueKinds`);
    }
    this.log.append(kind.name, payload);
    if (this.retryTimer === undefined) {
      this.flush();
    }
  }

  /** Sends now, skipping any backoff delay. Resolves when the queue is empty or has to wait. */
  flush(): Promise<void> {
    this.cancelRetry();
    // Starting in a microtask assigns activeFlush before sendEntries can reset it.
    this.activeFlush ??= Promise.resolve().then(() => this.sendEntries());
    return this.activeFlush;
  }

  /** Stops sending and writing. Stored entries remain for the account's next queue. */
  close(): void {
    this.isClosed = true;
    this.cancelRetry();
    this.unsubscribeFromConnectivity();
  }

  private async sendEntries(): Promise<void> {
    try {
      let canContinue = true;
      while (canContinue && !this.isClosed && onlineManager.isOnline()) {
        const [entry] = this.log.getEntries();
        canContinue = entry !== undefined && (await this.sendEntry(entry));
      }
    } finally {
      this.activeFlush = undefined;
    }
  }

  /** Resolves to true when `entry` has left the queue. */
  private async sendEntry(entry: QueueEntry): Promise<boolean> {
    const { api, queryClient, onRefused } = this.options;
    const { payload } = entry;
    const kind = this.findKind(entry.kindName);
    if (!kind) {
      // Another app version wrote the entry, and this one has no way to send it.
      return this.completeEntry(entry);
    }

    let response: unknown;
    try {
      response = await kind.send(api, payload);
    } catch (thrown) {
      const error = toApiError(thrown);
      if (this.isClosed || error.status === 401) {
        return false;
      }
      if (error.isRetryable) {
        this.scheduleRetry(error);
        return false;
      }
      return this.completeEntry(entry, () => {
        onRefused(error);
        kind.onRefused?.({ queryClient, payload, error });
      });
    }
    return this.completeEntry(entry, () => kind.onSent?.({ queryClient, payload, response }));
  }

  private completeEntry(entry: QueueEntry, notify?: () => void): boolean {
    if (this.isClosed) {
      return false;
    }
    this.failureCount = 0;
    try {
      notify?.();
    } catch (error) {
      // The server has answered, so a failed callback must stop neither the queue nor its callers.
      console.error(`callback of queue kind "${entry.kindName}" failed`, error);
    }
    this.log.remove(entry);
    return true;
  }

  private scheduleRetry(error: ApiError): void {
    this.failureCount += 1;
    const retryAfterMs = (error.retryAfterSeconds ?? 0) * 1000;
    const delayMs = Math.max(computeBackoffMs(this.failureCount), retryAfterMs);
    this.retryTimer = setTimeout(() => this.flush(), delayMs);
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private findKind(name: string): QueueKind | undefined {
    return this.options.kinds.find(kind => kind.name === name);
  }
}
