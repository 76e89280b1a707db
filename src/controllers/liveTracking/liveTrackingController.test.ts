import range from 'lodash/range';
import {
  launchSharingPhone,
  listLiveRequests,
  listSentPoints,
  recordRide,
  waitForEmptyQueue,
} from '../../../__tests__/support/liveTrackingSteps';
import {
  openViewer,
  waitForEnd,
  waitForTrackTimes,
} from '../../../__tests__/support/openViewer';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {selectAccountShares} from '../../core/selectors/liveTracking';

const server = setUpTestServer();
let account;
let phone;
let share;
let viewer;

beforeEach(async () => {
  ({account, phone, share} = await launchSharingPhone(server));
  viewer = await openViewer(share.url);
});

/** The point at second 0 precedes the first fix, so the track starts at second 5. */
function listExpectedTimes(durationS: number) {
  const startMs = Date.parse(
    phone.runtime.recorder.getState().activity.startedAt,
  );
  return range(5, durationS + 1, 5).map(second => startMs + second * 1000);
}

function waitForStatus(expectedStatus: string) {
  return waitUntil(() =>
    expect(viewer.latestPoint?.status).toBe(expectedStatus),
  );
}

describe('a share made before Start', () => {
  it('sends no point until Start', async () => {
    await phone.moveRider(10, 20);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone)).toEqual([]);
  });

  it('reserves the id of the next activity across a restart', async () => {
    await phone.restartApp();

    await recordRide(phone, 5);

    expect((await phone.saveActivity()).id).toBe(share.activityId);
  });

  it('does not apply to the activity after the next', async () => {
    await recordRide(phone, 5);
    await phone.saveActivity();

    await recordRide(phone, 20);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone).at(-1).status).toBe('finished');
  });

  it('is removed from the phone after a day without a start', async () => {
    phone.device.clock.advanceTime(24 * 3600 * 1000);

    await phone.restartApp();

    expect(selectAccountShares(phone.runtime.store.getState())).toEqual([]);
  });
});

describe('during a ride', () => {
  it('delivers a position every 5 s', async () => {
    await recordRide(phone, 20);

    await waitForTrackTimes(viewer, listExpectedTimes(20));
  });

  it('keeps sending points during a pause', async () => {
    await recordRide(phone, 10);
    phone.runtime.recorder.pauseRecording();

    await phone.moveRider(0, 60);

    const oldestExpectedMs = phone.device.clock.getTimeMs() - 5000;
    await waitUntil(() =>
      expect(viewer.latestPoint.timeMs).toBeGreaterThan(oldestExpectedMs),
    );
  });

  it('delivers 30 offline minutes once, in order, across app and server restarts', async () => {
    await recordRide(phone, 20);
    phone.device.connectivity.setOnline(false);
    await phone.moveRider(10, 1800);

    await phone.restartApp();
    await server.stopServer();
    await server.startServer();
    phone.device.connectivity.setOnline(true);

    await waitForTrackTimes(viewer, listExpectedTimes(1820));
  });

  it('duplicates no point whose response was lost', async () => {
    phone.device.network.areResponsesLost = true;
    await recordRide(phone, 10);
    await waitForStatus('recording');

    phone.device.network.areResponsesLost = false;
    await phone.moveRider(10, 10);

    await waitForTrackTimes(viewer, listExpectedTimes(20));
  });

  it('loses no point while the session is expired', async () => {
    const {backend} = phone.runtime;
    await backend.sendRequest({method: 'DELETE', url: '/auth/session'});
    await recordRide(phone, 10);
    await waitUntil(() => expect(backend.session).toBeUndefined());
    await phone.moveRider(10, 10);

    await phone.signIn({email: account.email});

    await waitForTrackTimes(viewer, listExpectedTimes(20));
  });

  it('removes a share that the server no longer has', async () => {
    await phone.runtime.backend.sendRequest({
      method: 'DELETE',
      url: `/live/${share.token}`,
    });

    await recordRide(phone, 5);

    await waitUntil(() =>
      expect(selectAccountShares(phone.runtime.store.getState())).toEqual([]),
    );
  });
});

describe('stopping', () => {
  it('sends none of the queued or later points', async () => {
    phone.device.connectivity.setOnline(false);
    await recordRide(phone, 20);

    await phone.runtime.liveTracking.stopSharing();
    phone.device.connectivity.setOnline(true);
    await phone.moveRider(10, 20);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone)).toEqual([]);
  });

  it('keeps the link for when sharing starts again', async () => {
    await phone.runtime.liveTracking.stopSharing();
    await recordRide(phone, 10);

    await phone.runtime.liveTracking.startSharing();
    await phone.moveRider(10, 1);

    await waitForStatus('recording');
  });
});

describe('ending', () => {
  it('sends one last point at Finish', async () => {
    await recordRide(phone, 7);

    phone.runtime.recorder.finishRecording();
    await phone.moveRider(10, 30);
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone).map(({status}) => status)).toEqual([
      'recording',
      'recording',
      'finished',
    ]);
  });

  it('reports a speed of 0 during a manual pause', async () => {
    await recordRide(phone, 10);

    phone.runtime.recorder.pauseRecording();
    await waitForEmptyQueue(phone);

    expect(listSentPoints(phone).at(-1).speedMs).toBe(0);
  });

  it('revokes the link of a discarded activity', async () => {
    await recordRide(phone, 10);

    await phone.runtime.recorder.discardActivity();

    await waitForEnd(viewer);
  });

  it('revokes every link before signing out', async () => {
    await phone.runtime.liveTracking.revokeAllShares();
    await phone.runtime.account.signOut();

    await waitForEnd(viewer);
  });

  it('sends only the revocation after revoking offline', async () => {
    phone.device.connectivity.setOnline(false);
    await recordRide(phone, 60);
    await phone.runtime.liveTracking.revokeShare(share);
    await phone.restartApp();
    const earlierRequestCount = listLiveRequests(phone).length;

    phone.device.connectivity.setOnline(true);
    await phone.moveRider(10, 20);
    await waitForEmptyQueue(phone);

    expect(listLiveRequests(phone).slice(earlierRequestCount)).toMatchObject([
      {method: 'delete', url: `/live/${share.token}`},
    ]);
  });
});
