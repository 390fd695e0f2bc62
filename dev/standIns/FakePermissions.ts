import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/permissions';
import type { KeyValueStore } from '../../src/platform/storage';

/** Each permission starts as `requestable`, and a request grants it. */
export class FakePermissions implements Permissions {
  openSettingsCount = 0;
  private readonly requestResults = new Map<PermissionName, PermissionStatus>();

  /** `store` keeps the statuses across a restart of the app, as a phone does. */
  constructor(private readonly store: KeyValueStore) {}

  getStatus(name: PermissionName): PermissionStatus {
    return (
      (this.store.getString(`permission.${name}`) as PermissionStatus | undefined) ?? 'requestable'
    );
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.store.set(`permission.${name}`, status);
  }

  /** Sets the user's answer to the next system prompt for `name`. */
  setRequestResult(name: PermissionName, status: PermissionStatus): void {
    this.requestResults.set(name, status);
  }

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.getStatus(name);
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if (this.getStatus(name) === 'requestable') {
      this.setStatus(name, this.requestResults.get(name) ?? 'granted');
    }
    return this.getStatus(name);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
