import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useAccount } from '../account/AccountContext';
import { invalidateRoots, type QueryRoot } from '../query/queryRoots';
import type { PushEvent } from './PushChannel';
import { usePushEvents } from './usePushEvents';

const ROOTS_BY_EVENT_TYPE: Record<PushEvent['type'], QueryRoot[]> = {
  'measurement_session.created': ['measurementSessions', 'trends', 'home', 'score', 'report'],
  'redemption.updated': ['redemptions', 'pointEntries', 'gifts', 'me', 'home'],
};

/** Keeps the push channel connected while online, and refreshes the queries that an event affects. */
export function usePushConnection(): void {
  const { pushChannel } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  usePushEvents(event => {
    // A newer server may send an event type that this version does not know.
    invalidateRoots(queryClient, ROOTS_BY_EVENT_TYPE[event.type] ?? []);
  });

  useEffect(() => {
    if (isOnline) {
      pushChannel.registerDevice();
    }
    return () => pushChannel.close();
  }, [isOnline, pushChannel]);

  useOnForeground(() => {
    if (isOnline) {
      pushChannel.registerDevice();
    }
  });
}
