import {hasPosition, measureDistanceM} from '../../geo/point';
import {POINT_BATCH_SIZE, type RoutePoint} from '../../routes/routePath';
import type {Task} from '../../task';

/** Exceeds the noise of GPS altitude between two points at sea level. */
const MIN_JUMP_M = 30;

type Point = Partial<RoutePoint>;

/** Whether the step is steeper than 45°, which no road is. */
function isElevationJump(from: Point, to: Point): boolean {
  const changeM = Math.abs((to.ele ?? 0) - (from.ele ?? 0));
  return (
    changeM > MIN_JUMP_M &&
    hasPosition(from) &&
    hasPosition(to) &&
    changeM > measureDistanceM(from, to)
  );
}

/** Some devices write 0 while they have no altitude. A jump from or to 0 tells that from sea level. */
export function* removePlaceholderElevations<Item extends Point>(
  points: Item[],
): Task<Item[]> {
  let hasPlaceholders = false;
  for (let index = 1; index < points.length && !hasPlaceholders; index++) {
    const from = points[index - 1];
    const to = points[index];
    hasPlaceholders =
      (from.ele === 0 || to.ele === 0) && isElevationJump(from, to);
    if (index % POINT_BATCH_SIZE === 0) {
      yield index / points.length;
    }
  }
  return hasPlaceholders
    ? points.map(point =>
        point.ele === 0 ? {...point, ele: undefined} : point,
      )
    : points;
}
