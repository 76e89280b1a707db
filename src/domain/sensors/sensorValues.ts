import {SENSOR_TYPES, type SensorType} from './sensor';

export interface RadarTarget {
  /** Absent if the radar has no stable identifiers. */
  trackId?: number;
  distanceM: number;
  /** Relative to the rider. Absent if the radar does not measure it. */
  closingSpeedMs?: number;
  /** True if the radar itself rates the approach as fast. */
  isFast?: boolean;
}

/** Gear 1 is the innermost: the smallest chainring and the largest sprocket. */
export interface GearPosition {
  frontGear?: number;
  frontGearCount?: number;
  rearGear?: number;
  rearGearCount?: number;
}

/** What one sensor reports. A value without a current reading is absent. */
export interface SensorValues {
  batteryPct?: number;
  hr?: number;
  powerW?: number;
  leftBalancePct?: number;
  /** True once a power meter has reported a balance between the legs. */
  measuresBothLegs?: true;
  /** The maximum within one crank revolution, and the crank angle at which it occurs. */
  peakForceN?: number;
  peakAngleDeg?: number;
  topDeadSpotDeg?: number;
  bottomDeadSpotDeg?: number;
  needsCalibration?: boolean;
  /** Crank revolutions per minute. */
  cadence?: number;
  wheelSpeedMs?: number;
  /** Cumulative since the sensor connected. */
  wheelDistanceM?: number;
  trainerSpeedMs?: number;
  footpodSpeedMs?: number;
  /** Steps of both feet per minute. */
  stepRate?: number;
  strideLengthM?: number;
  gears?: GearPosition;
  /** Above atmospheric pressure. */
  tirePressurePa?: number;
  tireTemperatureC?: number;
  radarTargets?: RadarTarget[];
}

const VALUE_KEYS_BY_ROLE: Partial<Record<SensorType, (keyof SensorValues)[]>> =
  {
    hr: ['hr'],
    footpod: ['stepRate'],
    power: ['powerW'],
    speed: ['wheelSpeedMs', 'trainerSpeedMs'],
    cadence: ['cadence'],
    radar: ['radarTargets'],
    shifting: ['gears'],
    tire: ['tirePressurePa'],
  };

export function suppliesRole(values: SensorValues, role: SensorType): boolean {
  const keys = VALUE_KEYS_BY_ROLE[role] ?? [];
  return keys.some(key => values[key] !== undefined);
}

export function listSuppliedRoles(values: SensorValues): SensorType[] {
  return SENSOR_TYPES.filter(role => suppliesRole(values, role));
}
