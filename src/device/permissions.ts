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
  /** Resolves after the user's answer, or to false if the system no longer prompts. */
  showPrompt(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
