import type {Sport} from '../sport';
import {KMH_PER_MS} from '../units';
import type {Motion} from './motion';

export const AUTO_PAUSE_DELAY_S = 3;

const CYCLING_THRESHOLD_MS = 1 / KMH_PER_MS;
const RUNNING_THRESHOLD_MS = 2 / KMH_PER_MS;

function getThresholdMs(sport: Sport): number {
  return sport === 'run' ? RUNNING_THRESHOLD_MS : CYCLING_THRESHOLD_MS;
}

function isStopped({speedMs}: Motion, sport: Sport): boolean {
  return speedMs !== undefined && speedMs < getThresholdMs(sport);
}

/** A second without a measured speed neither extends nor ends a stop. */
export function countStoppedS(
  stoppedS: number,
  motion: Motion,
  sport: Sport,
): number {
  if (!motion.isMeasured) {
    return stoppedS;
  }
  return isStopped(motion, sport) ? stoppedS + 1 : 0;
}

/** Drift can exceed the speed threshold, but it never adds distance. */
export function hasResumedMoving(motion: Motion, sport: Sport): boolean {
  return motion.addedDistanceM > 0 && !isStopped(motion, sport);
}
