import type {Pause} from '../../activity/activity';
import {hasPosition, measureDistanceM} from '../../geo/point';
import {type Task, visitItems} from '../../task';
import type {FileRecord} from './fileActivity';

/** A receiver at rest drifts by about this much. */
const DRIFT_RADIUS_M = 5;
const MIN_STOP_DURATION_S = 15;
const MAX_STOP_SPEED_MS = 0.5;

/** Infers the pauses of a file that has no timer events. */
export function* findStops(records: readonly FileRecord[]): Task<Pause[]> {
  const points = records.filter(hasPosition);
  const lastPoint = points.at(-1);
  const stops: Pause[] = [];
  let [origin] = points;
  yield* visitItems(points, point => {
    const distanceM = measureDistanceM(origin, point);
    if (distanceM <= DRIFT_RADIUS_M && point !== lastPoint) {
      return;
    }
    const durationS = point.t - origin.t;
    if (
      durationS >= MIN_STOP_DURATION_S &&
      distanceM / durationS < MAX_STOP_SPEED_MS
    ) {
      stops.push({startT: origin.t, endT: point.t, trigger: 'auto'});
    }
    origin = point;
  });
  return stops;
}
