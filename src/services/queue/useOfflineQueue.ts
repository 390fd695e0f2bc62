import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useAccount } from '../account/AccountContext';
import type { OfflineQueue } from './OfflineQueue';
import type { QueueKind } from './queueKind';
import type { QueueEntry } from './QueueLog';

export function useOfflineQueue(): OfflineQueue {
  return useAccount().queue;
}

/** Returns the unsent payloads of `kind` that match, oldest first. Others cause no render. */
export function usePendingEntries<Payload>(
  kind: QueueKind<Payload>,
  matchesPayload: (payload: Payload) => boolean = () => true,
): Payload[] {
  const { log } = useOfflineQueue();
  const selectPayloads = useShallow((entries: readonly QueueEntry[]) =>
    entries
      .filter(entry => entry.kindName === kind.name)
      .map(entry => entry.payload as Payload)
      .filter(matchesPayload),
  );
  return useSyncExternalStore(log.subscribe, () => selectPayloads(log.getEntries()));
}

export function usePendingEntryCount(): number {
  const { log } = useOfflineQueue();
  return useSyncExternalStore(log.subscribe, () => log.getEntries().length);
}

/** Sends the entries of an earlier run on mount, and retries on each return to the foreground. */
export function useQueueFlushing(): void {
  const queue = useOfflineQueue();

  useEffect(() => {
    queue.flush();
  }, [queue]);
  useOnForeground(() => queue.flush());
}
