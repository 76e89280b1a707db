import {SimulatedBackend} from '../faults/support/simulatedBackend';
import {createPoints} from '../support/routeFixtures';
import {waitUntil} from '../support/waitUntil';
import {launchUpdatedPhone, SAVED_ACTIVITY_ID} from './releasedData';

let phone;

function connectBackend() {
  const backend = new SimulatedBackend(phone.device);
  phone.device.connectivity.setOnline(true);
  return backend;
}

// The rider continues for 10 s from the position of the last stored fix.
beforeEach(async () => {
  phone = await launchUpdatedPhone();
  phone.rider.setTrack(createPoints([0, 200, 103], [0, 900, 110]));
  await phone.runtime.effortFinder.updateEfforts();
  await phone.moveRider(10, 10);
});

it.each([
  ['the recording', 'movingTime', '0:40'],
  ['the odometer', 'distance', '0.39'],
  ['the lap', 'movingTimeLap', '0:20'],
  ['the sensor statistics', 'avgLeftBalanceLastLap', '52'],
  ['the workout', 'stepTimeLeft', '0:40'],
  ['the route', 'routeDistanceLeft', '1.60'],
  ['the segment effort', 'segmentTime', '0:30'],
])('continues %s', async (_description, metricKey, expectedText) => {
  await waitUntil(() => expect(phone.readMetric(metricKey)).toBe(expectedText));
});

it('saves every sample', async () => {
  const {id} = await phone.saveActivity();

  expect(
    await phone.runtime.repositories.activities.listSamples(id),
  ).toHaveLength(40);
});

it('saves the result of the workout step that had ended', async () => {
  const {id} = await phone.saveActivity();

  const [{steps}] = await phone.runtime.repositories.workouts.listResults(id);
  expect(steps[0]).toMatchObject({elapsedS: 20, avgPowerW: 200});
});

it('sends the queued live points', async () => {
  const backend = connectBackend();

  await waitUntil(() =>
    expect(backend.listAcknowledgedPoints().slice(0, 2)).toMatchObject([
      {movingS: 25},
      {movingS: 30},
    ]),
  );
});

it('sends the queued share after Save', async () => {
  const backend = connectBackend();

  await phone.saveActivity();

  await waitUntil(() =>
    expect(
      backend.listRequests(`/services/ridelog/activities/${SAVED_ACTIVITY_ID}`),
    ).toHaveLength(1),
  );
});
