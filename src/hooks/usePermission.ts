import { useCallback, useEffect, useState } from 'react';
import { useDependencies } from '../platform/dependencies';
import type { PermissionName, PermissionStatus } from '../platform/permissions';
import { useOnForeground } from './useOnForeground';

export interface PermissionState {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** Tracks a permission, including a change that the user makes in the system settings. */
export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useDependencies();
  const [status, setStatus] = useState<PermissionStatus>();

  const checkStatus = useCallback(async () => {
    const checked = await permissions.check(name);
    // A check on Android cannot report `blocked`, so it must not overwrite a request's result.
    setStatus(current => (current === 'blocked' && checked === 'requestable' ? current : checked));
  }, [name, permissions]);

  useEffect(() => {
    checkStatus();
  }, [checkStatus]);
  useOnForeground(checkStatus);

  const request = useCallback(async () => {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  }, [name, permissions]);

  const openSettings = useCallback(() => {
    permissions.openSettings();
  }, [permissions]);

  return { status, request, openSettings };
}
