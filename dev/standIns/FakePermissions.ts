import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/permissions';

/** Each permission starts as `requestable`, and a request grants it. */
export class FakePermissions implements Permissions {
  openSettingsCount = 0;
  private readonly statuses = new Map<PermissionName, PermissionStatus>();
  private readonly requestResults = new Map<PermissionName, PermissionStatus>();

  getStatus(name: PermissionName): PermissionStatus {
    return this.statuses.get(name) ?? 'requestable';
  }

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set(name, status);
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
