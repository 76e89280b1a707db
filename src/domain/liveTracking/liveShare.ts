import type {LiveField, ShareResponse} from '../../../contract/live';
import type {Sport} from '../sport';
import type {UnitSystem} from '../units';

/** Sensor readings are opt-in. */
export const DEFAULT_LIVE_FIELDS: LiveField[] = [
  'position',
  'route',
  'distance',
  'movingTime',
  'speed',
];

/** Follows the app's state until the share's activity is saved. */
export interface ShareSetup {
  fields: LiveField[];
  sport: Sport;
  units: UnitSystem;
  routeId?: string;
}

export interface LiveShare extends ShareResponse, ShareSetup {
  accountId: string;
  activityId: string;
  /** While false, the link stays valid but nothing is sent or shown. */
  isActive: boolean;
  /** Whether the privacy zones hide the activity at present. It stays on the phone. */
  isHidden?: boolean;
  /** Viewers see no value from before this point time. */
  trackStartMs: number;
  /** Does not apply while the activity is open, because each point extends it. */
  expiresAtMs: number;
}
