import round from 'lodash/round';
import type {GeoPoint} from './point';

const DECIMAL_COUNT = 2;

/** Rounds to about 1 km, so that a request does not reveal an address. */
export function roundPosition({lat, lon}: GeoPoint): GeoPoint {
  return {lat: round(lat, DECIMAL_COUNT), lon: round(lon, DECIMAL_COUNT)};
}
