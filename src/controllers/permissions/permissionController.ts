import {setPermissionStatus} from '../../core/slices/deviceStatus.slice';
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
    const {permissions} = this.context.device;
    await Promise.all(
      PERMISSION_NAMES.map(name =>
        this.storeStatus(name, permissions.checkPermission(name)),
      ),
    );
  }

  requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const {permissions} = this.context.device;
    return this.storeStatus(name, permissions.requestPermission(name));
  }

  /** Prompts if the system still allows it, and otherwise opens its settings. */
  async requestOrOpenSettings(name: PermissionName): Promise<void> {
    if ((await this.requestPermission(name)) !== 'granted') {
      await this.context.device.permissions.openSettings();
    }
  }

  private async storeStatus(
    name: PermissionName,
    pendingStatus: Promise<PermissionStatus>,
  ): Promise<PermissionStatus> {
    const {device, store} = this.context;
    const status = await pendingStatus.catch((error): PermissionStatus => {
      device.logger.logError(`Reading permission ${name} failed`, error);
      return 'denied';
    });
    store.dispatch(setPermissionStatus({name, status}));
    return status;
  }
}
