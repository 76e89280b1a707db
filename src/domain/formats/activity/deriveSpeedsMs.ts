import {hasPosition} from '../../geo/point';
import {isPositionJump} from '../../recording/fixPlausibility';
import type {Sport} from '../../sport';
import {type Task, visitItems} from '../../task';
import type {TimelineRecord} from './createTimeline';

/** Smooths the noise of positions out of a derived speed. */
const WINDOW_STEP_COUNT = 5;
const MIN_WINDOW_S = 5;

interface Measurement {
  t: number;
  distanceM: number;
}

/**
 * Returns the average speed over the steps up to each record. It is absent if the
 * record measures no distance, and shortly after a pause or a position jump.
 */
export function* deriveSpeedsMs(
  records: TimelineRecord[],
  distancesM: number[],
  sport: Sport,
): Task<(number | undefined)[]> {
  const speedsMs: (number | undefined)[] = [];
  let measurements: Measurement[] = [];
  // A receiver that updates less often than the file repeats its position.
  let lastChange: Measurement = {t: 0, distanceM: 0};
  let lastJumpT = 0;
  yield* visitItems(records, record => {
    const end = {t: record.t, distanceM: distancesM[speedsMs.length]};
    if (record.pauseTrigger) {
      measurements = [];
      lastChange = end;
    }
    if (record.distanceM === undefined && !hasPosition(record)) {
      speedsMs.push(undefined);
      return;
    }
    const stepM = end.distanceM - lastChange.distanceM;
    if (isPositionJump(stepM, end.t - lastChange.t, sport)) {
      lastJumpT = end.t;
    }
    if (stepM > 0) {
      lastChange = end;
    }
    measurements = [...measurements.slice(-WINDOW_STEP_COUNT), end];
    const start = measurements[0];
    const durationS = end.t - start.t;
    speedsMs.push(
      durationS >= MIN_WINDOW_S && start.t >= lastJumpT
        ? (end.distanceM - start.distanceM) / durationS
        : undefined,
    );
  });
  return speedsMs;
}
