import {setImmediate} from 'node:timers/promises';
import noop from 'lodash/noop';
import range from 'lodash/range';
import {selectCurrentShare} from '../../src/core/selectors/liveTracking';
import {storeActivity} from '../support/activityFixtures';
import {waitForEmptyQueue} from '../support/liveTrackingSteps';
import {saveSamples} from '../support/recordingFixtures';
import {waitUntil} from '../support/waitUntil';
import {
  BACKEND_FAULTS,
  launchBackgroundRide,
  launchConnectedPhone,
  rideWithFault,
  setFault,
} from './support/faults';
import {RETRY_AFTER_S} from './support/simulatedBackend';

const UPLOAD_TIMEOUT_S = 300;

function listPointTimesS({backend}) {
  return backend.listAcknowledgedPoints().map(({movingS}) => movingS);
}

describe.each(Object.keys(BACKEND_FAULTS))('with %s', faultName => {
  it('the recording keeps every second', async () => {
    const phone = await launchBackgroundRide();

    await setFault(phone, faultName, true);
    await phone.advanceTime(60);

    expect(await saveSamples(phone)).toHaveLength(90);
  });

  it('each live point arrives once, in order', async () => {
    const phone = await launchBackgroundRide();

    await rideWithFault(phone, faultName, 60);
    await phone.advanceTime(110);
    await setImmediate();

    expect(listPointTimesS(phone)).toEqual(range(0, 201, 5));
  });

  it('a shared activity arrives once', async () => {
    const phone = await launchConnectedPhone();
    const activityId = await storeActivity(phone, [{durationS: 9, speedMs: 8}]);
    const listUploads = () => phone.backend.listRequests(`/${activityId}`);
    await setFault(phone, faultName, true);
    await phone.runtime.shares.shareActivity(activityId, {
      serviceId: 'trailbook',
      serviceName: 'Trailbook',
    });
    await waitUntil(() => expect(listUploads()).not.toEqual([]));

    await setFault(phone, faultName, false);
    await phone.advanceTime(UPLOAD_TIMEOUT_S + 10);
    await waitForEmptyQueue(phone);

    expect(listUploads().filter(upload => upload.isAcknowledged)).toHaveLength(
      1,
    );
  });
});

it('sends no point for as long as a 429 asks', async () => {
  const phone = await launchBackgroundRide();
  phone.backend.requests.length = 0;

  await rideWithFault(phone, 'status429', RETRY_AFTER_S);

  expect(phone.backend.listRequests('/points')).toHaveLength(1);
});

it('does not resend a delivered point that a full disk keeps in the queue', async () => {
  const phone = await launchBackgroundRide();
  await setFault(phone, 'slowBackend', true);
  await phone.advanceTime(7);

  await rideWithFault(phone, 'fullDisk', 60);

  expect(listPointTimesS(phone)).toEqual(range(0, 36, 5));
});

describe('a live share on a full disk', () => {
  let phone;

  function getLastShareRequest() {
    return phone.backend.listRequests('/live/share').at(-1);
  }

  beforeEach(async () => {
    phone = await launchBackgroundRide();
    await setFault(phone, 'fullDisk', true);
  });

  it('can be stopped', async () => {
    await phone.runtime.liveTracking.stopSharing();

    expect(JSON.parse(getLastShareRequest().body).isActive).toBe(false);
  });

  it('can be revoked', async () => {
    const {liveTracking, store} = phone.runtime;

    await liveTracking.revokeShare(selectCurrentShare(store.getState()));

    expect(getLastShareRequest().method).toBe('delete');
  });

  it('is stopped once the server is reachable again', async () => {
    await setFault(phone, 'backendDown', true);
    await phone.runtime.liveTracking.stopSharing().catch(noop);

    await setFault(phone, 'backendDown', false);
    await phone.advanceTime(10);

    expect(getLastShareRequest()).toMatchObject({
      body: expect.stringContaining('"isActive":false'),
      isAcknowledged: true,
    });
  });
});

it('does not repeat the last point after a restart', async () => {
  const phone = await launchBackgroundRide();

  await phone.restartApp();
  await phone.advanceTime(10);
  await setImmediate();

  expect(listPointTimesS(phone)).toEqual(range(0, 41, 5));
});
