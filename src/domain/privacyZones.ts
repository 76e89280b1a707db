import {type GeoPoint, measureDistanceM, movePoint} from './geo/point';

export const PRIVACY_ZONE_RADII_M = [200, 400, 800, 1600] as const;
/** Independent of the radius, so that resizing a zone reveals nothing about its center. */
const MAX_CENTER_OFFSET_M = 200;

export type PrivacyZoneRadius = (typeof PRIVACY_ZONE_RADII_M)[number];

interface Circle {
  center: GeoPoint;
  radiusM: number;
}

interface CenterOffset {
  distanceM: number;
  bearingDeg: number;
}

/** The circle that the user chose. */
export interface PrivacyZone extends Circle {
  id: string;
  name: string;
  radiusM: PrivacyZoneRadius;
  /** Chosen once: the average of several offsets would reveal `center`. */
  offset: CenterOffset;
}

/** The square root distributes offsets uniformly over a disc. */
export function createCenterOffset(): CenterOffset {
  return {
    distanceM: MAX_CENTER_OFFSET_M * Math.sqrt(Math.random()),
    bearingDeg: 360 * Math.random(),
  };
}

/**
 * Contains the whole zone. Shared tracks end on its edge, so a circle fitted to
 * their ends has the offset center, not the user's.
 */
export function getHiddenCircle({
  center,
  radiusM,
  offset,
}: Omit<PrivacyZone, 'id' | 'name'>): Circle {
  return {
    center: movePoint(center, offset.distanceM, offset.bearingDeg),
    radiusM: radiusM + MAX_CENTER_OFFSET_M,
  };
}

export function isInPrivacyZone(
  point: GeoPoint,
  zones: readonly PrivacyZone[],
): boolean {
  return zones
    .map(getHiddenCircle)
    .some(({center, radiusM}) => measureDistanceM(center, point) <= radiusM);
}

/** Returns the runs of consecutive points that lie outside every zone. */
export function splitAtPrivacyZones<Point extends GeoPoint>(
  points: readonly Point[],
  zones: readonly PrivacyZone[],
): Point[][] {
  const sections: Point[][] = [[]];
  for (const point of points) {
    const section = sections[sections.length - 1];
    if (!isInPrivacyZone(point, zones)) {
      section.push(point);
    } else if (section.length > 0) {
      sections.push([]);
    }
  }
  return sections.filter(section => section.length > 0);
}
