import CheapRuler from 'cheap-ruler';

export interface GeoPoint {
  lat: number;
  lon: number;
}

export function hasPosition<T extends Partial<GeoPoint>>(
  value: T,
): value is T & GeoPoint {
  return value.lat !== undefined && value.lon !== undefined;
}

function createRuler(from: GeoPoint, to: GeoPoint): CheapRuler {
  return new CheapRuler((from.lat + to.lat) / 2, 'meters');
}

/** Measures on the WGS84 ellipsoid, within 0.1% for up to 500 km. */
export function measureDistanceM(from: GeoPoint, to: GeoPoint): number {
  return createRuler(from, to).distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Returns degrees clockwise from north, from 0 up to 360. */
export function measureBearingDeg(from: GeoPoint, to: GeoPoint): number {
  const bearingDeg = createRuler(from, to).bearing(
    [from.lon, from.lat],
    [to.lon, to.lat],
  );
  return (bearingDeg + 360) % 360;
}

export function movePoint(
  point: GeoPoint,
  distanceM: number,
  bearingDeg: number,
): GeoPoint {
  const [lon, lat] = createRuler(point, point).destination(
    [point.lon, point.lat],
    distanceM,
    bearingDeg,
  );
  return {lat, lon};
}

export function measurePathLengthM(points: readonly GeoPoint[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += measureDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}
