import type { ReactElement } from 'react';
import { PasskeyOfferSheet } from '../features/auth';
import { useProfileSync } from '../features/profile';
import { usePushConnection } from '../services/push/usePushConnection';
import { useQueueFlushing } from '../services/queue/useOfflineQueue';

/** Work that runs while a member who has completed onboarding is signed in. */
export function BackgroundTasks(): ReactElement {
  useProfileSync();
  usePushConnection();
  useQueueFlushing();

  return (
    <>
      <PasskeyOfferSheet />
    </>
  );
}
