import { useId, useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

/** The sheets that are on screen or waiting to be, in the order of their requests. */
const useQueuedSheetIds = create<string[]>(() => []);

function enqueueSheet(id: string): () => void {
  useQueuedSheetIds.setState(ids => [...ids, id], true);
  return () => useQueuedSheetIds.setState(ids => ids.filter(other => other !== id), true);
}

interface SheetQueueEntry {
  isPresented: boolean;
  /** Must be true from the start of the entry animation to the end of the exit animation. */
  setIsOnScreen: (isOnScreen: boolean) => void;
}

/**
 * Presents one sheet at a time. iOS refuses a second modal, and background work, such as a
 * weigh-in, can request a sheet at any moment.
 */
export function useSheetQueue(isRequested: boolean): SheetQueueEntry {
  const id = useId();
  const [isOnScreen, setIsOnScreen] = useState(false);
  const isFirst = useQueuedSheetIds(ids => ids[0] === id);
  const isQueued = isRequested || isOnScreen;

  useLayoutEffect(() => (isQueued ? enqueueSheet(id) : undefined), [id, isQueued]);

  return { isPresented: isRequested && isFirst, setIsOnScreen };
}
