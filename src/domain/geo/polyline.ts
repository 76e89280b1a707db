import polyline from '@mapbox/polyline';
import type {GeoPoint} from './point';

/** Encodes in Google's polyline format with 5 decimals (about 1 m). */
export function encodePolyline(points: readonly GeoPoint[]): string {
  return polyline.encode(points.map(({lat, lon}) => [lat, lon]));
}

export function decodePolyline(encodedPoints: string): GeoPoint[] {
  return polyline.decode(encodedPoints).map(([lat, lon]) => ({lat, lon}));
}
