import {launchNavigation} from '../../../../__tests__/support/guidanceFixtures';
import {createPoints} from '../../../../__tests__/support/routeFixtures';
import {getMetric} from '../catalog';

let phone;

beforeAll(async () => {
  phone = await launchNavigation(createPoints([0, 0], [0, 900], [400, 900]));
  await phone.moveRider(10, 60);
});

it.each([
  ['routeDistanceLeft', '0.70'],
  ['routeDistanceDone', '0.60'],
  ['routeProgress', '46'],
  ['turnDistance', '0.30'],
  ['turnTime', '0:30'],
  ['turnsLeft', '1'],
  ['finishDirectDistance', '0.50'],
  ['finishDirection', 'NE'],
  ['wayBackDistance', '--'],
])('shows %s as %s after 600 m of 1,300 m', (key, expected) => {
  expect(phone.readMetric(key)).toBe(expected);
});

it('expects the arrival in 70 s with 700 m left at 10 m/s', () => {
  const snapshot = phone.runtime.snapshots.createSnapshot();

  const arrivalMs = getMetric('arrivalTime').getValue(snapshot);

  expect((arrivalMs - snapshot.timeMs) / 1000).toBeCloseTo(70, -1);
});
