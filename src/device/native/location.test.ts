import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {nativeLocation} from './location';

jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const COORDINATES = {
  latitude: 50.11,
  longitude: 8.68,
  accuracy: 4,
  altitude: 148,
  altitudeAccuracy: 3,
  speed: 5,
  heading: 90,
};

function startWatch() {
  const events = [];
  nativeLocation.watchLocation(event => events.push(event));
  const [reportPosition, reportError, options] =
    Geolocation.watchPosition.mock.lastCall;
  return {events, reportPosition, reportError, options};
}

function convertCoordinates(platform, values) {
  jest.replaceProperty(Platform, 'OS', platform);
  const {events, reportPosition} = startWatch();
  reportPosition({coords: {...COORDINATES, ...values}});
  return events[0].fix;
}

it('requests a fix every second regardless of distance', () => {
  expect(startWatch().options).toMatchObject({
    distanceFilter: 0,
    interval: 1000,
  });
});

it('treats a speed of -1 as unknown', () => {
  expect(convertCoordinates('ios', {speed: -1}).speedMs).toBeUndefined();
});

it.each([
  ['android', 100],
  ['ios', 148],
])(
  'converts an altitude of 148 m on %s to %d m above sea level',
  (platform, expected) => {
    expect(
      Math.abs(convertCoordinates(platform, {}).ele - expected),
    ).toBeLessThan(1);
  },
);

it.each([
  ['android', {altitude: 0, altitudeAccuracy: 0}],
  ['ios', {altitudeAccuracy: -1}],
])('omits an unknown altitude on %s', (platform, values) => {
  expect(convertCoordinates(platform, values).ele).toBeUndefined();
});

it.each([
  ['android', 1, 'Location permission not granted.', 'permissionDenied'],
  ['android', 2, 'No location provider available.', 'disabled'],
  ['android', 2, 'Unable to retrieve location.', 'disabled'],
  ['android', 5, 'Location settings are not satisfied.', 'disabled'],
  ['ios', 2, 'Location service is turned off', 'disabled'],
  ['ios', 2, 'Unable to retrieve location', 'unavailable'],
])('reports the %s error %d "%s" as %s', (platform, code, message, cause) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {events, reportError} = startWatch();

  reportError({code, message});

  expect(events).toEqual([{type: 'error', cause}]);
});
