import {importOnNewPhone} from '../../../__tests__/support/activityFiles';
import {
  addPrivacyZoneAtStart,
  storeActivity,
} from '../../../__tests__/support/activityFixtures';
import {ORIGIN} from '../../../__tests__/support/origin';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {connectTestService} from '../../../dev/simulators/connectTestService';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {hasPosition, measureDistanceM} from '../../domain/geo/point';

const server = setUpTestServer();
let phone;
let service;

beforeEach(async () => {
  service = Object.assign(server.standIns.fitnessService, {
    uploads: [],
    uploadErrorStatus: undefined,
  });
  phone = await launchPhone({serverUrl: server.url});
  await phone.signIn();
  await connectTestService(phone.runtime);
  await storeActivity(phone, [{durationS: 100, speedMs: 10}]);
});

function shareActivity(activityId = 'activity') {
  return phone.runtime.shares.shareActivity(activityId, {
    serviceId: 'trailbook',
    serviceName: 'Trailbook',
  });
}

function waitForStatus(status: string, activityId = 'activity') {
  return waitUntil(async () =>
    expect(
      await phone.runtime.repositories.uploads.listShares(activityId),
    ).toMatchObject([{status}]),
  );
}

async function getSharedTo() {
  return (await phone.runtime.repositories.activities.getActivity('activity'))
    .sharedTo;
}

it('records a sent share in sharedTo', async () => {
  await shareActivity();
  await waitForStatus('sent');

  expect(await getSharedTo()).toEqual(['trailbook']);
});

it('leaves a refused share out of sharedTo', async () => {
  service.uploadErrorStatus = 400;

  await shareActivity();
  await waitForStatus('failed');

  expect(await getSharedTo()).toEqual([]);
});

it('sends a share that was queued offline before a restart', async () => {
  phone.device.connectivity.setOnline(false);
  await shareActivity();
  await phone.restartApp();

  phone.device.connectivity.setOnline(true);
  await waitForStatus('sent');

  expect(service.uploads).toHaveLength(1);
});

it('does not list a share that another account queued', async () => {
  const {recorder, repositories} = phone.runtime;
  recorder.startRecording('indoorRide');
  await shareActivity();

  const {account} = await phone.signIn({email: 'other@example.com'});

  expect(await repositories.uploads.listShares('activity', account.id)).toEqual(
    [],
  );
});

it('delivers a share once if the response is lost', async () => {
  phone.device.network.areResponsesLost = true;
  await shareActivity();
  await waitUntil(async () =>
    expect(
      await phone.device.database.execute(
        'SELECT failureCount FROM outgoingItems',
      ),
    ).toEqual([{failureCount: 1}]),
  );

  phone.device.network.areResponsesLost = false;
  await phone.advanceTime(2);
  await waitForStatus('sent');

  expect(service.uploads).toHaveLength(1);
});

it('applies a privacy zone that was added while the share was queued', async () => {
  phone.device.connectivity.setOnline(false);
  await shareActivity();
  addPrivacyZoneAtStart(phone);

  phone.device.connectivity.setOnline(true);
  await waitForStatus('sent');

  const {samples} = await importOnNewPhone(service.uploads[0].content);
  expect(measureDistanceM(ORIGIN, samples.find(hasPosition))).toBeGreaterThan(
    400,
  );
});

it('reads the activity only after a recording has ended', async () => {
  const {activities, recorder} = phone.runtime;
  recorder.startRecording('indoorRide');
  await shareActivity();
  await phone.advanceTime(60);
  await activities.updateDetails('activity', {name: 'Renamed', notes: ''});

  await recorder.discardActivity();
  await waitForStatus('sent');

  expect(service.uploads[0].fields.name).toBe('Renamed');
});

it('cancels the queued share of a deleted activity', async () => {
  await storeActivity(phone, [{durationS: 10, speedMs: 5}], {
    id: 'other',
    name: 'Other',
  });
  phone.device.connectivity.setOnline(false);
  await shareActivity();
  await shareActivity('other');

  await phone.runtime.activities.deleteActivity('activity');
  phone.device.connectivity.setOnline(true);
  await waitForStatus('sent', 'other');

  expect(service.uploads).toMatchObject([{fields: {name: 'Other'}}]);
});
