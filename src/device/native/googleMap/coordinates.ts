import type {LatLng} from 'react-native-maps';
import type {GeoPoint} from '../../../domain/geo/point';

export function convertToLatLng({lat, lon}: GeoPoint): LatLng {
  return {latitude: lat, longitude: lon};
}

export function convertFromLatLng({latitude, longitude}: LatLng): GeoPoint {
  return {lat: latitude, lon: longitude};
}
