import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps `onPress` so that a double tap calls it once. An asynchronous `onPress` blocks further
 * calls until it settles, a synchronous one for `DOUBLE_TAP_INTERVAL_MS`.
 */
export function useSinglePress(onPress: (() => unknown) | undefined): () => void {
  const isPending = useRef(false);
  const lastPressTime = useRef(-Infinity);

  return () => {
    const elapsedMs = Math.abs(Date.now() - lastPressTime.current);
    if (isPending.current || elapsedMs < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    const result = onPress?.();
    if (result instanceof Promise) {
      isPending.current = true;
      result.finally(() => {
        isPending.current = false;
      });
    } else {
      lastPressTime.current = Date.now();
    }
  };
}
