/** In order of precedence: the first of a sensor's roles is its type. */
export const SENSOR_TYPES = [
  'trainer',
  'hr',
  'footpod',
  'power',
  'speed',
  'cadence',
  'radar',
  'shifting',
  'tire',
  'glasses',
] as const;

export const TIRE_POSITIONS = ['front', 'rear'] as const;
export const MAX_SENSOR_NAME_LENGTH = 40;

const LOW_BATTERY_PCT = 15;

export type SensorType = (typeof SENSOR_TYPES)[number];
export type TirePosition = (typeof TIRE_POSITIONS)[number];
export type PowerSide = 'left' | 'right';

/** `reconnecting` follows a dropout; `searching` has not been connected yet. */
export type ConnectionStatus =
  'disconnected' | 'searching' | 'connected' | 'reconnecting';

/** What an advertisement tells about a device. */
export interface SensorIdentity {
  id: string;
  name: string;
  type: SensorType;
  /** True if it sends its values in advertisements and takes no connection. */
  isBroadcast: boolean;
}

export interface DeviceInformation {
  manufacturer?: string;
  model?: string;
  firmware?: string;
}

export interface Sensor extends SensorIdentity, DeviceInformation {
  roles: SensorType[];
  /** ISO 8601 in UTC. */
  lastSeen: string;
  batteryPct?: number;
  tirePosition?: TirePosition;
  /** Set for a power meter that can be one unit of a left and right pair. */
  powerSide?: PowerSide;
}

export function isBatteryLow(batteryPct: number | undefined): boolean {
  return batteryPct !== undefined && batteryPct <= LOW_BATTERY_PCT;
}

/** Returns the distinct `roles` in order of precedence. */
export function sortRoles(roles: readonly SensorType[]): SensorType[] {
  return SENSOR_TYPES.filter(type => roles.includes(type));
}
