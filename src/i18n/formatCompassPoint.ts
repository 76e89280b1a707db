import {i18n} from './i18n';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Returns the nearest of eight points, such as "NW". */
export function formatCompassPoint(bearingDeg: number): string {
  const index = Math.round((bearingDeg / 360) * COMPASS_POINTS.length);
  return i18n.t(
    `dataScreens:compassPoints.${COMPASS_POINTS[index % COMPASS_POINTS.length]}`,
  );
}
