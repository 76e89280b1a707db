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
  canPrompt = false;

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async showPrompt(name: PermissionName): Promise<boolean> {
    this.requestedNames.push(name);
    return this.canPrompt;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount++;
  }
}
