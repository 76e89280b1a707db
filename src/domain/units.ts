export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** A kind of value that has its own display unit. Comments give stored units. */
export type Quantity =
  | 'angle' // degrees
  | 'cadence' // revolutions per minute
  | 'calories' // kcal
  | 'compassPoint' // degrees clockwise from north
  | 'coordinate' // degrees
  | 'count'
  | 'distance' // m, shown in km or mi
  | 'duration' // s
  | 'elevation' // m, shown in m or ft
  | 'force' // N
  | 'grade' // percent
  | 'heartRate' // beats per minute
  | 'mass' // kg
  | 'pace' // s/m
  | 'percent'
  | 'power' // W
  | 'powerPerMass' // W/kg
  | 'pressure' // Pa
  | 'ratio'
  | 'seconds' // s, shown as a plain number
  | 'shortDistance' // m, shown in m or ft
  | 'shortDuration' // s, shown in whole minutes
  | 'speed' // m/s
  | 'stepRate' // steps per minute
  | 'strideLength' // m
  | 'temperature' // °C
  | 'timeGap' // s, shown with its sign
  | 'timeOfDay' // ms since the Unix epoch
  | 'torque' // N·m
  | 'totalDistance' // m, shown in whole km or mi
  | 'totalDuration' // s, shown in hours and minutes
  | 'verticalSpeed' // m/s, shown per hour
  | 'windSpeed' // m/s, shown without a fraction
  | 'work' // J
  | 'workReserve'; // J, shown in tenths of a kJ

export const METERS_PER_KILOMETER = 1000;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const PASCALS_PER_BAR = 100_000;
export const PASCALS_PER_PSI = 6894.757;
export const SECONDS_PER_HOUR = 3600;
export const KMH_PER_MS = 3.6;
export const BYTES_PER_MB = 1024 * 1024;
export const HALF_MARATHON_M = 21_097.5;
export const MARATHON_M = 42_195;

/** Slower than 33 min/km counts as standing, which has no pace. */
const MIN_PACE_SPEED_MS = 0.5;

/** Returns the length of a kilometer or a mile. */
export function getDistanceUnitM(units: UnitSystem): number {
  return units === 'metric' ? METERS_PER_KILOMETER : METERS_PER_MILE;
}

/** Returns the pace in seconds per meter. */
export function convertSpeedToPace(
  speedMs: number | undefined,
): number | undefined {
  return speedMs === undefined || speedMs < MIN_PACE_SPEED_MS
    ? undefined
    : 1 / speedMs;
}
