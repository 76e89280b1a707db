import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {isPassImminent, type RadarCar} from './radar';
import type {RadarTarget} from './sensorValues';

/** Longer than one missed packet of a radar that reports once a second. */
const TRACK_TIMEOUT_MS = 1500;
const MAX_MATCH_ERROR_M = 15;
/** Finite, because a radar can reuse the identifier of a car that has passed. */
const SAME_TRACK_ALLOWANCE_M = 30;
/** Packets arrive in bursts, so a shorter span gives absurd speeds. */
const MIN_SPEED_SPAN_MS = 1000;
const MAX_CLOSING_SPEED_MS = 60;
/** A car that vanishes farther back than this has turned off or slowed down. */
const MAX_PASS_DISTANCE_M = 10;

interface TrackedCar extends RadarCar {
  trackId?: number;
  lastSeenMs: number;
  /** The observation from which a missing speed is derived. */
  reference: {distanceM: number; timeMs: number};
  /** Stays true, so that a car raises the alert only once. */
  wasImminent: boolean;
}

interface Traffic {
  /** Nearest first. */
  cars: readonly TrackedCar[];
  /** The number of cars that have been tracked so far. */
  arrivalCount: number;
}

export const RADAR_ALERTS = ['newCar', 'imminentPass', 'allClear'] as const;

export type RadarAlert = (typeof RADAR_ALERTS)[number];

interface TrafficUpdate {
  traffic: Traffic;
  alert?: RadarAlert;
  passedCars: RadarCar[];
}

export const EMPTY_TRAFFIC: Traffic = {cars: [], arrivalCount: 0};

function predictDistanceM(car: TrackedCar, timeMs: number): number {
  const durationS = (timeMs - car.lastSeenMs) / 1000;
  return car.distanceM - (car.closingSpeedMs ?? 0) * durationS;
}

/** Pairs by track identifier first, and the rest by the nearest predicted distance. */
function matchTargets(
  cars: readonly TrackedCar[],
  targets: readonly RadarTarget[],
  timeMs: number,
): Map<RadarTarget, TrackedCar> {
  const candidates = cars.flatMap(car =>
    targets.map(target => {
      const isSameTrack =
        target.trackId !== undefined && target.trackId === car.trackId;
      const errorM = Math.abs(predictDistanceM(car, timeMs) - target.distanceM);
      const allowanceM = isSameTrack ? SAME_TRACK_ALLOWANCE_M : 0;
      return {car, target, errorM: errorM - allowanceM};
    }),
  );
  const matches = new Map<RadarTarget, TrackedCar>();
  const matchedCars = new Set<TrackedCar>();
  for (const {car, target, errorM} of sortBy(candidates, 'errorM')) {
    const isAvailable = !matches.has(target) && !matchedCars.has(car);
    if (isAvailable && errorM <= MAX_MATCH_ERROR_M) {
      matches.set(target, car);
      matchedCars.add(car);
    }
  }
  return matches;
}

function createCar(id: number, distanceM: number, timeMs: number): TrackedCar {
  const reference = {distanceM, timeMs};
  return {id, distanceM, lastSeenMs: timeMs, reference, wasImminent: false};
}

function observeCar(
  car: TrackedCar,
  target: RadarTarget,
  timeMs: number,
): TrackedCar {
  let {reference, closingSpeedMs} = car;
  const spanMs = timeMs - reference.timeMs;
  if (spanMs >= MIN_SPEED_SPAN_MS) {
    const closedM = reference.distanceM - target.distanceM;
    closingSpeedMs = clamp((1000 * closedM) / spanMs, 0, MAX_CLOSING_SPEED_MS);
    reference = {distanceM: target.distanceM, timeMs};
  }
  const observedCar = {
    ...car,
    ...target,
    closingSpeedMs: target.closingSpeedMs ?? closingSpeedMs,
    lastSeenMs: timeMs,
    reference,
  };
  const wasImminent = car.wasImminent || isPassImminent(observedCar);
  return {...observedCar, wasImminent};
}

/** Returns the most urgent of the alerts that apply. */
function findAlert(
  previous: Traffic,
  current: Traffic,
): RadarAlert | undefined {
  const alertedIds = previous.cars
    .filter(car => car.wasImminent)
    .map(car => car.id);
  if (
    current.cars.some(car => car.wasImminent && !alertedIds.includes(car.id))
  ) {
    return 'imminentPass';
  }
  if (current.arrivalCount > previous.arrivalCount) {
    return 'newCar';
  }
  const hasCleared = previous.cars.length > 0 && current.cars.length === 0;
  return hasCleared ? 'allClear' : undefined;
}

/** Follows each car from one list of radar targets to the next. */
export function updateTraffic(
  previous: Traffic,
  targets: readonly RadarTarget[],
  timeMs: number,
): TrafficUpdate {
  const matches = matchTargets(previous.cars, targets, timeMs);
  let {arrivalCount} = previous;
  const detectedCars = targets.map(target => {
    const car =
      matches.get(target) ??
      createCar(arrivalCount++, target.distanceM, timeMs);
    return observeCar(car, target, timeMs);
  });
  const [missedCars, departedCars] = partition(
    previous.cars.filter(car => !detectedCars.some(({id}) => id === car.id)),
    car => timeMs - car.lastSeenMs < TRACK_TIMEOUT_MS,
  );
  const cars = sortBy([...detectedCars, ...missedCars], 'distanceM');
  const traffic = {cars, arrivalCount};
  return {
    traffic,
    alert: findAlert(previous, traffic),
    passedCars: departedCars.filter(
      car => predictDistanceM(car, timeMs) <= MAX_PASS_DISTANCE_M,
    ),
  };
}
