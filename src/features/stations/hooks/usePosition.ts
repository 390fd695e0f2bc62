import { useCallback, useEffect, useRef, useState } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import { useDependencies } from '../../../platform/dependencies';
import type { Coordinates } from '../../../platform/location';

export interface PositionState {
  /** Held in memory only: it is neither stored nor sent. */
  position: Coordinates | null;
  /** Why there is no position; null when there is one or the answer is pending. */
  failure: 'denied' | 'unavailable' | null;
  /** Asks for the permission if needed and reads the position again. Resolves to its success. */
  refreshPosition: () => Promise<boolean>;
  openSettings: () => void;
}

/** Asks for the location permission once, and reads the position whenever it is granted. */
export function usePosition(): PositionState {
  const { location } = useDependencies();
  const { status, request, openSettings } = usePermission('location');
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const hasRequestedRef = useRef(false);
  const [isRequestAnswered, setIsRequestAnswered] = useState(false);

  const readPosition = useCallback(async () => {
    const result = await location.getPosition().catch(() => null);
    setHasReadFailed(result === null);
    // A new object, so that the map returns to a position that has not changed.
    setPosition(previous => (result ? { ...result } : previous));
    return result !== null;
  }, [location]);

  useEffect(() => {
    if (status === 'granted') {
      readPosition();
    } else if (status === 'requestable' && !hasRequestedRef.current) {
      hasRequestedRef.current = true;
      request().then(() => setIsRequestAnswered(true));
    }
  }, [status, readPosition, request]);

  async function refreshPosition(): Promise<boolean> {
    return status === 'granted' ? readPosition() : (await request()) === 'granted';
  }

  function getFailure(): PositionState['failure'] {
    if (status === 'blocked' || (status === 'requestable' && isRequestAnswered)) {
      return 'denied';
    }
    return status === 'unavailable' || (hasReadFailed && !position) ? 'unavailable' : null;
  }

  return {
    position: status === 'granted' ? position : null,
    failure: getFailure(),
    refreshPosition,
    openSettings,
  };
}
