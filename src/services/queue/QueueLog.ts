import type { KeyValueStore } from '../../platform/storage';

export interface QueueEntry {
  sequenceNumber: number;
  kindName: string;
  payload: unknown;
}

const KEY_PREFIX = 'queue.';

/** The stored entries of a queue, oldest first. Each has its own key, so a write stays small. */
export class QueueLog {
  private readonly store: KeyValueStore;
  private readonly listeners = new Set<() => void>();
  private entries: readonly QueueEntry[];

  constructor(store: KeyValueStore) {
    this.store = store;
    this.entries = store
      .getAllKeys()
      .filter(key => key.startsWith(KEY_PREFIX))
      .flatMap(key => store.getString(key) ?? [])
      .map(serialized => JSON.parse(serialized) as QueueEntry)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  }

  getEntries = (): readonly QueueEntry[] => this.entries;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  append(kindName: string, payload: unknown): void {
    const sequenceNumber = (this.entries.at(-1)?.sequenceNumber ?? 0) + 1;
    const entry: QueueEntry = { sequenceNumber, kindName, payload };
    this.store.set(KEY_PREFIX + sequenceNumber, JSON.stringify(entry));
    this.setEntries([...this.entries, entry]);
  }

  remove(entry: QueueEntry): void {
    this.store.remove(KEY_PREFIX + entry.sequenceNumber);
    this.setEntries(this.entries.filter(other => other !== entry));
  }

  private setEntries(entries: readonly QueueEntry[]): void {
    this.entries = entries;
    this.listeners.forEach(listener => listener());
  }
}
