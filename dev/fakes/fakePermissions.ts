import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/device/permissions';

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    bluetooth: 'granted',
    notifications: 'granted',
  };
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount++;
  }
}
