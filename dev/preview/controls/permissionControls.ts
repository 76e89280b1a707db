import type {FakePermissions} from '../../fakes/fakePermissions';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

function setStatuses(
  {device}: PreviewSimulation,
  statuses: Partial<FakePermissions['statuses']>,
): void {
  Object.assign(device.permissions.statuses, statuses);
  // As on a return from the system settings.
  device.appState.setInForeground(true);
}

export const PERMISSION_CONTROLS: ControlGroup = {
  title: 'Permissions',
  actions: {
    'Deny location': simulation =>
      setStatuses(simulation, {location: 'denied'}),
    'Approximate location': simulation =>
      setStatuses(simulation, {location: 'approximate'}),
    'Deny Bluetooth': simulation =>
      setStatuses(simulation, {bluetooth: 'denied'}),
    'Deny notifications': simulation =>
      setStatuses(simulation, {notifications: 'denied'}),
    'Allow all': simulation =>
      setStatuses(simulation, {
        location: 'granted',
        bluetooth: 'granted',
        notifications: 'granted',
      }),
  },
};
