import {
  selectPermissions,
  setPermissionStatus,
} from '../../core/slices/deviceStatus.slice';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../device/permissions';
import type {ControllerContext} from '../controllerContext';

/** Mirrors the system's permission statuses in the store. */
export class PermissionController {
  constructor(private readonly context: ControllerContext) {
    // The user may have changed a permission in the system settings.
    context.device.appState.subscribe(() => this.refreshStatuses());
  }

  async refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map(name => this.refreshStatus(name)));
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    await this.showPrompt(name);
    return this.refreshStatus(name);
  }

  /** Prompts if the system still allows it, and otherwise opens its settings. */
  async requestOrOpenSettings(name: PermissionName): Promise<void> {
    const wasShown = await this.showPrompt(name);
    const status = await this.refreshStatus(name);
    if (!wasShown && status !== 'granted') {
      await this.context.device.permissions.openSettings();
    }
  }

  private showPrompt(name: PermissionName): Promise<boolean> {
    const {permissions, logger} = this.context.device;
    return permissions.showPrompt(name).catch(error => {
      logger.logError(`Requesting permission ${name} failed`, error);
      return false;
    });
  }

  private async refreshStatus(name: PermissionName): Promise<PermissionStatus> {
    const {device, store} = this.context;
    try {
      const status = await device.permissions.checkPermission(name);
      store.dispatch(setPermissionStatus({name, status}));
    } catch (error) {
      // The last status stays, because `denied` would stop the location watch of a recording.
      device.logger.logError(`Reading permission ${name} failed`, error);
    }
    return selectPermissions(store.getState())[name];
  }
}
