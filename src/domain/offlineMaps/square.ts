import CheapRuler from 'cheap-ruler';
import clamp from 'lodash/clamp';
import type {BoundingBox} from '../../../contract/geo';
import type {GeoPoint} from '../geo/point';

/** Returns the square with a side of `widthM` around `center`, cut at the antimeridian. */
export function createSquare(center: GeoPoint, widthM: number): BoundingBox {
  const [west, south, east, north] = new CheapRuler(
    center.lat,
    'meters',
  ).bufferPoint([center.lon, center.lat], widthM / 2);
  return [clamp(west, -180, 180), south, clamp(east, -180, 180), north];
}

/** Returns a closed ring. */
export function listOutlinePoints([
  west,
  south,
  east,
  north,
]: BoundingBox): GeoPoint[] {
  return [
    {lat: north, lon: west},
    {lat: north, lon: east},
    {lat: south, lon: east},
    {lat: south, lon: west},
    {lat: north, lon: west},
  ];
}
