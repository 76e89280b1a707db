const GRADE_DISTANCE_M = 30;
const MIN_POINT_SPACING_M = 5;

export interface ProfilePoint {
  distanceM: number;
  eleM: number;
}

/** The fewest points that span the last 30 m. */
export type GradeWindow = readonly ProfilePoint[];

export function measureGradePct(from: ProfilePoint, to: ProfilePoint): number {
  return (100 * (to.eleM - from.eleM)) / (to.distanceM - from.distanceM);
}

export function appendToGradeWindow(
  points: GradeWindow,
  point: ProfilePoint,
): GradeWindow {
  const lastPoint = points.at(-1);
  if (
    lastPoint &&
    point.distanceM - lastPoint.distanceM < MIN_POINT_SPACING_M
  ) {
    return points;
  }
  const startIndex = points.findLastIndex(
    ({distanceM}) => point.distanceM - distanceM >= GRADE_DISTANCE_M,
  );
  return points.slice(Math.max(0, startIndex)).concat(point);
}

/** Absent until the window spans 30 m. */
export function getGradePct(points: GradeWindow): number | undefined {
  if (points.length < 2) {
    return undefined;
  }
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  const runM = lastPoint.distanceM - firstPoint.distanceM;
  return runM < GRADE_DISTANCE_M
    ? undefined
    : measureGradePct(firstPoint, lastPoint);
}
