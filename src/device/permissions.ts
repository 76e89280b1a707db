export const PERMISSION_NAMES = [
  'location',
  'bluetooth',
  'notifications',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `denied` includes not yet requested. Only location can be `approximate`. */
export type PermissionStatus = 'granted' | 'approximate' | 'denied';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system no longer allows it. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
