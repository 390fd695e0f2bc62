export type PermissionName = 'bluetooth' | 'location' | 'notifications';

/**
 * `requestable`: the system prompt can be shown. `blocked`: only the system settings can grant it.
 * `unavailable`: the phone lacks the capability.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Android reports a blocked permission as `requestable` here; only `request` tells them apart. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
