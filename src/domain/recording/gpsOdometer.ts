import {measureDistanceM, measurePathLengthM} from '../geo/point';
import type {Sport} from '../sport';
import {isUsableFix, type TimedFix} from './fix';
import {
  getPositionToleranceM,
  isPlausibleMove,
  isPositionJump,
  removeImplausibleSpeed,
} from './fixPlausibility';

export const MAX_FIX_AGE_S = 2.5;
const SPEED_WINDOW_FIX_COUNT = 5;
/** A stationary receiver reports up to about 0.5 m/s. */
const CLEAR_SPEED_MS = 0.8;
const STANDSTILL_SPEED_MS = 0.2;
/** Displacement ÷ path length. Position noise zigzags and stays below this. */
const MIN_STRAIGHTNESS = 0.7;
const DISPLACED_FIX_COUNT = 3;
/** This many outliers that agree with each other are the true position. */
const RELOCATION_FIX_COUNT = 5;

/** Accumulates distance from fixes, without outliers and stationary drift. */
export interface GpsOdometer {
  /** The last accepted fixes, newest last. */
  recentFixes: readonly TimedFix[];
  /** Consecutive rejected fixes that are consistent with each other. */
  outliers: readonly TimedFix[];
  /** The fix up to which distance has been counted. */
  anchor?: TimedFix;
  /** Consecutive fixes farther from `anchor` than position error explains. */
  displacedCount: number;
  /** Reported by the receiver, or else derived from `recentFixes`. */
  speedMs?: number;
  /** True once a clear speed or displacement has ruled out drift. */
  isMoving: boolean;
}

interface OdometerUpdate {
  odometer: GpsOdometer;
  addedDistanceM: number;
}

export const EMPTY_GPS_ODOMETER: GpsOdometer = {
  recentFixes: [],
  outliers: [],
  displacedCount: 0,
  isMoving: false,
};

/** Returns the latest accepted fix, unless it is stale at `timeS`. */
export function getCurrentFix(
  odometer: GpsOdometer,
  timeS: number,
): TimedFix | undefined {
  const fix = odometer.recentFixes.at(-1);
  return fix && timeS - fix.timeS < MAX_FIX_AGE_S ? fix : undefined;
}

/** Returns an odometer that counts from `fix` onward. */
export function restartGpsOdometer(fix: TimedFix | undefined): GpsOdometer {
  if (fix === undefined) {
    return EMPTY_GPS_ODOMETER;
  }
  return {
    ...EMPTY_GPS_ODOMETER,
    recentFixes: [fix],
    anchor: fix,
    speedMs: fix.speedMs,
    isMoving: (fix.speedMs ?? 0) >= CLEAR_SPEED_MS,
  };
}

function deriveSpeedMs(fixes: readonly TimedFix[]): number {
  const firstFix = fixes[0];
  const lastFix = fixes[fixes.length - 1];
  const displacementM = measureDistanceM(firstFix, lastFix);
  const isDrift =
    displacementM < getPositionToleranceM(firstFix, lastFix) &&
    displacementM < MIN_STRAIGHTNESS * measurePathLengthM(fixes);
  return isDrift ? 0 : displacementM / (lastFix.timeS - firstFix.timeS);
}

function hasPositionJump(fixes: readonly TimedFix[], sport: Sport): boolean {
  return fixes.slice(1).some((to, index) => {
    const from = fixes[index];
    return isPositionJump(
      measureDistanceM(from, to),
      to.timeS - from.timeS,
      sport,
    );
  });
}

function acceptFix(
  odometer: GpsOdometer,
  fix: TimedFix,
  sport: Sport,
): OdometerUpdate {
  const {anchor = fix} = odometer;
  const recentFixes = [...odometer.recentFixes, fix].slice(
    -SPEED_WINDOW_FIX_COUNT,
  );
  const speedMs = fix.speedMs ?? deriveSpeedMs(recentFixes);
  const displacementM = measureDistanceM(anchor, fix);
  const displacedCount =
    displacementM > getPositionToleranceM(anchor, fix)
      ? odometer.displacedCount + 1
      : 0;

  // A derived speed is position noise until displacement has shown movement.
  const isSpeedTrusted = fix.speedMs !== undefined || odometer.isMoving;
  const isStanding = speedMs < STANDSTILL_SPEED_MS;
  const isCounted =
    (isSpeedTrusted && speedMs >= CLEAR_SPEED_MS) ||
    (!isStanding && displacedCount >= DISPLACED_FIX_COUNT);
  // In a short window or across a jump, a position error would set the maximum speed.
  const isSpeedKnown =
    fix.speedMs !== undefined ||
    isStanding ||
    (recentFixes.length === SPEED_WINDOW_FIX_COUNT &&
      !hasPositionJump(recentFixes, sport));

  return {
    odometer: {
      recentFixes,
      outliers: [],
      anchor: isCounted ? fix : anchor,
      displacedCount: isCounted ? 0 : displacedCount,
      speedMs: isSpeedKnown ? speedMs : undefined,
      isMoving: isCounted || (odometer.isMoving && !isStanding),
    },
    addedDistanceM: isCounted ? displacementM : 0,
  };
}

function rejectFix(
  odometer: GpsOdometer,
  fix: TimedFix,
  sport: Sport,
): OdometerUpdate {
  const lastOutlier = odometer.outliers.at(-1);
  const outliers =
    lastOutlier && isPlausibleMove(lastOutlier, fix, sport)
      ? [...odometer.outliers, fix]
      : [fix];
  if (outliers.length < RELOCATION_FIX_COUNT) {
    return {odometer: {...odometer, outliers}, addedDistanceM: 0};
  }
  // The jump to the new position is not counted; the movement after it is.
  const relocatedOdometer = restartGpsOdometer(fix);
  return {
    odometer: relocatedOdometer,
    addedDistanceM: relocatedOdometer.isMoving
      ? measureDistanceM(outliers[0], fix)
      : 0,
  };
}

export function updateGpsOdometer(
  odometer: GpsOdometer,
  reportedFix: TimedFix | undefined,
  sport: Sport,
): OdometerUpdate {
  if (reportedFix === undefined || !isUsableFix(reportedFix)) {
    return {odometer, addedDistanceM: 0};
  }
  const fix = removeImplausibleSpeed(reportedFix, sport);
  const lastFix = odometer.recentFixes.at(-1);
  if (lastFix === undefined || odometer.anchor === undefined) {
    return {odometer: restartGpsOdometer(fix), addedDistanceM: 0};
  }
  if (fix.timeS <= lastFix.timeS) {
    return {odometer, addedDistanceM: 0};
  }
  return isPlausibleMove(lastFix, fix, sport)
    ? acceptFix(odometer, fix, sport)
    : rejectFix(odometer, fix, sport);
}
