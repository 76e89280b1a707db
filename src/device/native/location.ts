import {Platform} from 'react-native';
import Geolocation, {
  type GeoCoordinates,
  type GeoError,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import {convertToSeaLevelM} from '../../domain/geo/altitude';
import type {Fix} from '../../domain/recording/fix';
import type {LocationEvent, LocationReceiver} from '../location';

// The library's defaults are one fix per 100 m and 10 s.
const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'bestForNavigation'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  forceRequestLocation: true,
  showLocationDialog: false,
  showsBackgroundLocationIndicator: true,
};

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

/** iOS, and Android with our patch, report an unknown value as negative. */
function omitNegative(value: number | null): number | undefined {
  return value === null || value < 0 ? undefined : value;
}

function readElevationM(coordinates: GeoCoordinates): number | undefined {
  const {altitude, latitude, longitude} = coordinates;
  // An unknown altitude is exactly 0 on Android; iOS makes its accuracy negative.
  if (!altitude || (coordinates.altitudeAccuracy ?? 0) < 0) {
    return undefined;
  }
  const datum = Platform.OS === 'android' ? 'ellipsoid' : 'seaLevel';
  return convertToSeaLevelM(
    {heightM: altitude, datum},
    {lat: latitude, lon: longitude},
  );
}

function convertCoordinates(coordinates: GeoCoordinates): Fix {
  const ele = readElevationM(coordinates);
  return {
    lat: coordinates.latitude,
    lon: coordinates.longitude,
    accuracyM: omitNegative(coordinates.accuracy) ?? Infinity,
    ele,
    eleAccuracyM:
      ele === undefined ? undefined : coordinates.altitudeAccuracy || undefined,
    speedMs: omitNegative(coordinates.speed),
    headingDeg: omitNegative(coordinates.heading),
  };
}

/** Android reports no error for a lost signal. iOS gives it the same code as location switched off. */
function isLocationDisabled({code, message}: GeoError): boolean {
  return Platform.OS === 'android'
    ? code === POSITION_UNAVAILABLE || code === SETTINGS_NOT_SATISFIED
    : message.includes('turned off');
}

function convertError(error: GeoError): LocationEvent {
  if (error.code === PERMISSION_DENIED) {
    return {type: 'error', cause: 'permissionDenied'};
  }
  const cause = isLocationDisabled(error) ? 'disabled' : 'unavailable';
  return {type: 'error', cause};
}

export const nativeLocation: LocationReceiver = {
  watchLocation(listener) {
    const watchId = Geolocation.watchPosition(
      ({coords}) => listener({type: 'fix', fix: convertCoordinates(coords)}),
      error => listener(convertError(error)),
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
