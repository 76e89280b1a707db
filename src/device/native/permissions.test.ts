import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {nativePermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const {ANDROID, IOS} = library.PERMISSIONS;

/** Each permission starts as `statuses` says, or undecided, and a request sets it to `answer`. */
function setUpSystem(platform, {statuses = {}, answer = 'granted'} = {}) {
  const requests = [];
  const check = permission => statuses[permission] ?? 'denied';
  const request = permission => {
    requests.push(permission);
    statuses[permission] = answer;
    return answer;
  };
  const createBatchMock = call => permissions =>
    Object.fromEntries(permissions.map(name => [name, call(name)]));
  jest.replaceProperty(Platform, 'OS', platform);
  library.check.mockImplementation(check);
  library.checkMultiple.mockImplementation(createBatchMock(check));
  library.request.mockImplementation(request);
  library.requestMultiple.mockImplementation(createBatchMock(request));
  return requests;
}

it('requests background location last on Android', async () => {
  const requests = setUpSystem('android');

  await nativePermissions.showPrompt('location');

  expect(requests).toEqual([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
    ANDROID.ACCESS_BACKGROUND_LOCATION,
  ]);
});

it('requests "always" after "when in use" on iOS', async () => {
  const requests = setUpSystem('ios');

  await nativePermissions.showPrompt('location');

  expect(requests).toEqual([IOS.LOCATION_WHEN_IN_USE, IOS.LOCATION_ALWAYS]);
});

it('does not request "always" after a refusal', async () => {
  const requests = setUpSystem('ios', {answer: 'blocked'});

  await nativePermissions.showPrompt('location');

  expect(requests).toEqual([IOS.LOCATION_WHEN_IN_USE]);
});

it('requests precise location once iOS has granted location', async () => {
  setUpSystem('ios', {statuses: {[IOS.LOCATION_WHEN_IN_USE]: 'granted'}});

  await nativePermissions.showPrompt('location');

  expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'recording',
  });
});

it.each([
  ['ios', 'denied', 'blocked', true],
  ['ios', 'blocked', 'blocked', false],
  ['android', 'denied', 'denied', true],
  ['android', 'denied', 'blocked', false],
])(
  'infers on %s from the statuses %s, then %s, whether it prompted: %s',
  async (platform, status, answer, expected) => {
    setUpSystem(platform, {statuses: {[IOS.BLUETOOTH]: status}, answer});

    expect(await nativePermissions.showPrompt('bluetooth')).toBe(expected);
  },
);

it('reports coarse location on Android as approximate', async () => {
  const statuses = {[ANDROID.ACCESS_COARSE_LOCATION]: 'granted'};
  setUpSystem('android', {statuses});

  expect(await nativePermissions.checkPermission('location')).toBe(
    'approximate',
  );
});

it('reports reduced accuracy on iOS as approximate', async () => {
  setUpSystem('ios', {statuses: {[IOS.LOCATION_WHEN_IN_USE]: 'granted'}});
  library.checkLocationAccuracy.mockResolvedValueOnce('reduced');

  expect(await nativePermissions.checkPermission('location')).toBe(
    'approximate',
  );
});

it.each([
  [30, [ANDROID.ACCESS_FINE_LOCATION]],
  [31, [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]],
])('requests Bluetooth at API level %d as %j', async (apiLevel, expected) => {
  const requests = setUpSystem('android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await nativePermissions.showPrompt('bluetooth');

  expect(requests).toEqual(expected);
});
