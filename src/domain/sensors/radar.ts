import min from 'lodash/min';
import {KMH_PER_MS} from '../units';

const IMMINENT_PASS_S = 5;
const FAST_CLOSING_SPEED_MS = 60 / KMH_PER_MS;

export interface RadarCar {
  /** Constant for as long as the car is tracked. */
  id: number;
  distanceM: number;
  /** The car's speed minus the rider's. */
  closingSpeedMs?: number;
  isFast?: boolean;
}

/** Exists only while a radar reports: a silent radar is not a clear road. */
export interface RadarState {
  /** Nearest first. */
  cars: readonly RadarCar[];
}

export type ThreatLevel = 'clear' | 'approaching' | 'high';

/** Absent for a car that is not getting closer. */
function getCarTimeToPassS(car: RadarCar): number | undefined {
  return car.closingSpeedMs ? car.distanceM / car.closingSpeedMs : undefined;
}

/** Returns the time until the first of `cars` reaches the rider. */
export function getTimeToPassS(cars: readonly RadarCar[]): number | undefined {
  return min(cars.map(getCarTimeToPassS));
}

/** Returns the car's speed over the ground. */
export function getCarSpeedMs(
  {closingSpeedMs}: RadarCar,
  riderSpeedMs: number | undefined,
): number | undefined {
  return closingSpeedMs === undefined || riderSpeedMs === undefined
    ? undefined
    : closingSpeedMs + riderSpeedMs;
}

export function isPassImminent(car: RadarCar): boolean {
  return (getCarTimeToPassS(car) ?? Infinity) < IMMINENT_PASS_S;
}

export function isHighThreat(car: RadarCar): boolean {
  const {isFast = false, closingSpeedMs = 0} = car;
  return (
    isFast || closingSpeedMs >= FAST_CLOSING_SPEED_MS || isPassImminent(car)
  );
}

export function getThreatLevel(cars: readonly RadarCar[]): ThreatLevel {
  if (cars.length === 0) {
    return 'clear';
  }
  return cars.some(isHighThreat) ? 'high' : 'approaching';
}
