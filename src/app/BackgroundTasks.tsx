import type { ReactElement } from 'react';
import { PasskeyOfferSheet } from '../features/auth';
import { DeviceSyncTask } from '../features/devices';
import { ClaimCelebration } from '../features/missions';
import { useProfileSync } from '../features/profile';
import { useEventNotifications, useReminders } from '../features/settings';
import { usePushConnection } from '../services/push/usePushConnection';
import { useQueueFlushing } from '../services/queue/useOfflineQueue';

/** Work that runs while a member who has completed onboarding is signed in. */
export function BackgroundTasks(): ReactElement {
  useEventNotifications();
  useProfileSync();
  usePushConnection();
  useQueueFlushing();
  useReminders();

  return (
    <>
      <ClaimCelebration />
      <DeviceSyncTask />
      <PasskeyOfferSheet />
    </>
  );
}
