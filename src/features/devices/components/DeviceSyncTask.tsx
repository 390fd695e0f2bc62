import type { ReactElement } from 'react';
import { useSyncLifecycle } from '../hooks/useSyncLifecycle';
import { WeighInSheet } from './WeighInSheet';

/** Mounted once while a member is signed in. */
export function DeviceSyncTask(): ReactElement {
  useSyncLifecycle();
  return <WeighInSheet />;
}
