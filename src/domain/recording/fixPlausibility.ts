import {measureDistanceM} from '../geo/point';
import type {Sport} from '../sport';
import type {TimedFix} from './fix';

const MIN_POSITION_TOLERANCE_M = 25;
/** How fast the average speed between two fixes can depart from both speeds. */
const MAX_ACCELERATION_MS2 = 1;

interface SpeedLimits {
  /** The highest speed that is accepted from the receiver. */
  peakSpeedMs: number;
  /** No speed is derived from a faster step between two positions. */
  jumpSpeedMs: number;
  /** The highest average speed across a GPS gap. */
  sustainedSpeedMs: number;
}

const RUNNING_LIMITS: SpeedLimits = {
  peakSpeedMs: 12.5,
  jumpSpeedMs: 10,
  sustainedSpeedMs: 7,
};
const CYCLING_LIMITS: SpeedLimits = {
  peakSpeedMs: 40,
  jumpSpeedMs: 30,
  sustainedSpeedMs: 22,
};

function getSpeedLimits(sport: Sport): SpeedLimits {
  return sport === 'run' ? RUNNING_LIMITS : CYCLING_LIMITS;
}

/** Returns the displacement that position error alone can explain. */
export function getPositionToleranceM(from: TimedFix, to: TimedFix): number {
  return Math.max(MIN_POSITION_TOLERANCE_M, from.accuracyM + to.accuracyM);
}

export function removeImplausibleSpeed(fix: TimedFix, sport: Sport): TimedFix {
  return (fix.speedMs ?? 0) > getSpeedLimits(sport).peakSpeedMs
    ? {...fix, speedMs: undefined}
    : fix;
}

/** Returns whether a step is so fast that it is more likely a correction of the position. */
export function isPositionJump(
  distanceM: number,
  durationS: number,
  sport: Sport,
): boolean {
  return distanceM > getSpeedLimits(sport).jumpSpeedMs * durationS;
}

/** Returns whether an athlete can have traveled between the two fixes. */
export function isPlausibleMove(
  from: TimedFix,
  to: TimedFix,
  sport: Sport,
): boolean {
  const {sustainedSpeedMs} = getSpeedLimits(sport);
  const durationS = to.timeS - from.timeS;
  const reportedSpeedMs = Math.max(
    from.speedMs ?? sustainedSpeedMs,
    to.speedMs ?? 0,
  );
  const reachableSpeedMs = Math.min(
    reportedSpeedMs + MAX_ACCELERATION_MS2 * durationS,
    sustainedSpeedMs,
  );
  const maxDistanceM =
    Math.max(reportedSpeedMs, reachableSpeedMs) * durationS +
    getPositionToleranceM(from, to);
  return measureDistanceM(from, to) <= maxDistanceM;
}
