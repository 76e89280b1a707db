import seedrandom from 'seedrandom';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {selectProfile} from '../../core/slices/profile.slice';
import {FIRST_PAGE_CURSOR} from '../../storage/activityRepository';
import {createRuntime} from '../createRuntime';

const DAY_MS = 24 * 3600 * 1000;

function getRecording(phone) {
  return phone.runtime.recorder.getState().recording;
}

async function countSamples({device}) {
  const [{sampleCount}] = await device.database.execute(
    'SELECT count(*) AS sampleCount FROM samples',
  );
  return sampleCount;
}

describe('200 kills at random moments', () => {
  const lostSampleCounts = [];
  const activityIds = new Set();

  beforeAll(async () => {
    const generateRandom = seedrandom('kills');
    const phone = await launchRecording();
    for (let killIndex = 0; killIndex < 200; killIndex++) {
      let expectedCount = await countSamples(phone);
      phone.runtime.recorder.subscribe(({type}) => {
        expectedCount += type === 'sampleAdded' ? 1 : 0;
      });
      phone.device.database.writeLatencyMs = 1 + generateRandom() * 499;
      await phone.moveRider(
        generateRandom() < 0.2 ? 0 : 8,
        Math.floor(generateRandom() * 20),
      );
      phone.device.clock.advanceTime(Math.floor(generateRandom() * 1000));

      await phone.restartApp();

      lostSampleCounts.push(expectedCount - (await countSamples(phone)));
      activityIds.add(phone.runtime.recorder.getState()?.activity.id);
      await phone.advanceTime(1);
    }
  });

  it('lose at most 2 s each', () => {
    expect(Math.max(...lostSampleCounts)).toBeLessThanOrEqual(2);
  });

  it('always continue the same activity', () => {
    expect([...activityIds]).toEqual([expect.any(String)]);
  });
});

describe('a kill in the middle of writing sample 1,000', () => {
  async function launchInterruptedRecording() {
    const phone = await launchRecording();
    await phone.moveRider(8, 20);
    const olderActivity = await phone.saveActivity();
    phone.runtime.recorder.startRecording('ride');
    await phone.moveRider(8, 999);
    phone.device.database.writeLatencyMs = 100;
    await phone.moveRider(8, 1);
    phone.device.database.writeLatencyMs = 0;
    await phone.restartApp();
    return {phone, olderActivity};
  }

  it('continues with the whole moving time', async () => {
    const {phone} = await launchInterruptedRecording();

    expect(getRecording(phone)).toMatchObject({
      status: 'recording',
      activityStatistics: {movingS: 1000},
    });
  });

  it('leaves older activities intact', async () => {
    const {phone, olderActivity} = await launchInterruptedRecording();

    expect(
      await phone.runtime.repositories.activities.listActivities(
        FIRST_PAGE_CURSOR,
        10,
      ),
    ).toEqual([olderActivity]);
  });
});

it('bridges the distance ridden during a short downtime', async () => {
  const phone = await launchRecording();
  await phone.moveRider(10, 101);

  await phone.restartApp(5);
  await phone.moveRider(10, 95);

  expect(phone.readMetric('distance')).toBe('2.00');
});

it('comes back manually paused after more than 5 minutes', async () => {
  const phone = await launchRecording();
  await phone.moveRider(10, 100);

  await phone.restartApp(301);

  expect(getRecording(phone).pause).toEqual({startT: 100, trigger: 'manual'});
});

it('counts nothing for a downtime of more than 5 minutes', async () => {
  const phone = await launchRecording();
  await phone.moveRider(10, 101);
  await phone.restartApp(301);

  phone.runtime.recorder.resumeRecording();
  await phone.moveRider(10, 101);

  expect(await phone.saveActivity()).toMatchObject({
    movingS: 202,
    distanceM: expect.closeTo(2000, -1),
  });
});

describe('an activity left unfinished for six days', () => {
  async function launchAbandonedRecording() {
    const phone = await launchRecording('ride', {
      timeMs: Date.parse('2026-09-12T08:00:00Z'),
    });
    await phone.moveRider(8, 10);
    phone.device.clock.shiftWallClock(6 * DAY_MS);
    await phone.restartApp();
    return phone;
  }

  it('awaits Save or Discard', async () => {
    expect(getRecording(await launchAbandonedRecording()).status).toBe(
      'finished',
    );
  });

  it('is saved without the six days', async () => {
    const phone = await launchAbandonedRecording();

    expect(await phone.saveActivity()).toMatchObject({
      startedAt: '2026-09-12T08:00:00.000Z',
      elapsedS: 10,
    });
  });

  it('does not affect the date of the next activity', async () => {
    const phone = await launchAbandonedRecording();
    await phone.runtime.recorder.discardActivity();

    phone.runtime.recorder.startRecording('ride');

    expect((await phone.saveActivity()).startedAt).toBe(
      '2026-09-18T08:00:10.000Z',
    );
  });
});

it.each(['keyValueStorage', 'database'])(
  'keeps the profile through a read error in %s',
  async storageName => {
    const {device, runtime} = await launchRecording('ride', {
      profile: {weightKg: 61},
    });
    await runtime.persistor.flush();
    device.process.terminateProcess();
    device[storageName].hasReadFailure = true;
    await expect(createRuntime(device)).rejects.toThrow();

    device[storageName].hasReadFailure = false;
    const {store} = await createRuntime(device);

    expect(selectProfile(store.getState()).weightKg).toBe(61);
  },
);
