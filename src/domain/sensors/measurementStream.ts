import type {Measurement} from './protocol';
import {
  getRevolutionsPerS,
  type RevolutionRate,
  updateRevolutionRate,
} from './revolutionRate';
import type {SensorValues} from './sensorValues';

type ValueKey = keyof SensorValues;

export const RADAR_TIMEOUT_MS = 3000;

const MAX_CADENCE = 250;
const MAX_BIKE_SPEED_MS = 40;
const DEFAULT_LIFETIME_MS = 5000;
/** Valve-cap sensors report minutes apart. */
const TIRE_LIFETIME_MS = 15 * 60_000;

const LIFETIMES_MS: Partial<Record<ValueKey, number>> = {
  // Batteries and gears may be reported only when they change.
  batteryPct: Infinity,
  gears: Infinity,
  // A meter reports no balance while the rider coasts.
  measuresBothLegs: Infinity,
  // A held power would be recorded as work that was not done.
  powerW: 3000,
  radarTargets: RADAR_TIMEOUT_MS,
  tirePressurePa: TIRE_LIFETIME_MS,
  tireTemperatureC: TIRE_LIFETIME_MS,
};

/** A higher value is a fault, or a maker's marker for "not available". */
const MAX_VALUES: Partial<Record<ValueKey, number>> = {
  batteryPct: 100,
  cadence: MAX_CADENCE,
  footpodSpeedMs: 12.5,
  hr: 250,
  leftBalancePct: 100,
  powerW: 3000,
  tirePressurePa: 2_000_000,
  trainerSpeedMs: MAX_BIKE_SPEED_MS,
};

/** What one characteristic of one sensor has reported since it connected. */
export interface MeasurementStream {
  lastMeasurement?: Measurement;
  /** Merged by field, because a record can span several packets. */
  values: SensorValues;
  expiryTimesMs: Partial<Record<ValueKey, number>>;
  crank?: RevolutionRate;
  wheel?: RevolutionRate;
}

export interface StreamConditions {
  /** Monotonic. */
  timeMs: number;
  wheelCircumferenceM: number;
}

export const EMPTY_MEASUREMENT_STREAM: MeasurementStream = {
  values: {},
  expiryTimesMs: {},
};

function listKeys(values: SensorValues): ValueKey[] {
  return Object.keys(values) as ValueKey[];
}

function isPlausible(key: ValueKey, value: SensorValues[ValueKey]): boolean {
  return typeof value === 'number'
    ? value <= (MAX_VALUES[key] ?? Infinity)
    : value !== undefined;
}

export function appendMeasurement(
  stream: MeasurementStream,
  measurement: Measurement,
  {timeMs, wheelCircumferenceM}: StreamConditions,
): MeasurementStream {
  const values = {...stream.values};
  const expiryTimesMs = {...stream.expiryTimesMs};
  for (const key of listKeys(measurement.values)) {
    if (isPlausible(key, measurement.values[key])) {
      Object.assign(values, {[key]: measurement.values[key]});
      expiryTimesMs[key] = timeMs + (LIFETIMES_MS[key] ?? DEFAULT_LIFETIME_MS);
    }
  }
  let {crank, wheel} = stream;
  if (measurement.crankEvent) {
    expiryTimesMs.cadence = timeMs + DEFAULT_LIFETIME_MS;
    crank = updateRevolutionRate(
      crank,
      {event: measurement.crankEvent, timeMs},
      {hasRollover: true, maxRevolutionsPerS: MAX_CADENCE / 60},
    );
  }
  if (measurement.wheelEvent) {
    expiryTimesMs.wheelSpeedMs = timeMs + DEFAULT_LIFETIME_MS;
    const maxRevolutionsPerS = MAX_BIKE_SPEED_MS / wheelCircumferenceM;
    wheel = updateRevolutionRate(
      wheel,
      {event: measurement.wheelEvent, timeMs},
      {hasRollover: false, maxRevolutionsPerS},
    );
  }
  return {lastMeasurement: measurement, values, expiryTimesMs, crank, wheel};
}

/** Returns the values that have not expired. No key has the value `undefined`. */
export function readCurrentValues(
  {values, expiryTimesMs, crank, wheel}: MeasurementStream,
  {timeMs, wheelCircumferenceM}: StreamConditions,
): SensorValues {
  const isCurrent = (key: ValueKey): boolean =>
    timeMs < (expiryTimesMs[key] ?? 0);
  const currentValues: SensorValues = {};
  for (const key of listKeys(values).filter(isCurrent)) {
    Object.assign(currentValues, {[key]: values[key]});
  }
  const crankRate = crank && getRevolutionsPerS(crank, timeMs);
  if (crankRate !== undefined && isCurrent('cadence')) {
    currentValues.cadence = 60 * crankRate;
  }
  const wheelRate = wheel && getRevolutionsPerS(wheel, timeMs);
  if (wheel && wheelRate !== undefined && isCurrent('wheelSpeedMs')) {
    currentValues.wheelSpeedMs = wheelRate * wheelCircumferenceM;
    currentValues.wheelDistanceM = wheel.totalCount * wheelCircumferenceM;
  }
  return currentValues;
}
