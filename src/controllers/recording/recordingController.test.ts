import range from 'lodash/range';
import {
  launchRecording,
  saveSamples,
} from '../../../__tests__/support/recordingFixtures';
import {selectHasWriteFailure} from '../../core/slices/deviceStatus.slice';
import {analyzeActivity} from '../../domain/analysis/analysis';
import {completeTask} from '../../domain/task';

it('stores one sample per second with the screen locked', async () => {
  const phone = await launchRecording();
  phone.device.appState.setInForeground(false);

  await phone.moveRider(8, 60);

  expect((await saveSamples(phone)).map(({t}) => t)).toEqual(range(1, 61));
});

it('records from location events while timers are stalled', async () => {
  const phone = await launchRecording();
  phone.device.clock.areTimersStalled = true;

  await phone.moveRider(8, 60);

  expect(await saveSamples(phone)).toHaveLength(60);
});

it('publishes no snapshot in the background', async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 10);
  phone.device.appState.setInForeground(false);

  await phone.moveRider(8, 10);

  expect(phone.readMetric('movingTime')).toBe('0:10');
});

it('adds no distance for movement during a manual pause', async () => {
  const phone = await launchRecording();
  await phone.moveRider(10, 101);

  phone.runtime.recorder.pauseRecording();
  await phone.moveRider(10, 50);
  phone.runtime.recorder.resumeRecording();
  await phone.moveRider(10, 100);

  expect(phone.readMetric('distance')).toBe('2.00');
});

it('keeps counting seconds when the clock is set back an hour', async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 300);

  phone.device.clock.shiftWallClock(-3_600_000);
  await phone.moveRider(8, 300);

  expect((await saveSamples(phone)).map(({t}) => t)).toEqual(range(1, 601));
});

it("spreads a tunnel's distance over its stored samples", async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 10);
  phone.rider.hasSignal = false;
  await phone.moveRider(8, 20);
  phone.rider.hasSignal = true;
  await phone.moveRider(8, 10);

  const samples = await saveSamples(phone);

  const stepsM = samples
    .slice(1)
    .map((sample, index) => sample.distanceM - samples[index].distanceM);
  expect(Math.max(...stepsM)).toBeCloseTo(8, 1);
});

it('gives the same totals when the stored samples are summarized again', async () => {
  const phone = await launchRecording();
  const {activityData} = phone.runtime.repositories;
  await phone.moveRider(8, 200);
  await phone.moveRider(0, 30);
  await phone.moveRider(6, 200);
  const activity = await phone.saveActivity();

  const data = await activityData.getActivityData(activity.id);
  const {summary} = completeTask(analyzeActivity(data));

  expect(activity).toEqual({...activity, ...summary});
});

it('saves the unfinished lap as the last lap', async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 30);
  phone.runtime.recorder.completeLap('manual');
  await phone.moveRider(8, 20);

  const {id} = await phone.saveActivity();

  expect(
    await phone.runtime.repositories.activities.listLaps(id),
  ).toMatchObject([
    {startT: 0, endT: 30, trigger: 'manual'},
    {startT: 30, endT: 50, trigger: 'finish'},
  ]);
});

it('deletes the samples of a discarded activity', async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 10);

  await phone.runtime.recorder.discardActivity();

  expect(await phone.device.database.execute('SELECT * FROM samples')).toEqual(
    [],
  );
});

it('keeps recording when a listener throws', async () => {
  const phone = await launchRecording();
  phone.device.logger.areErrorsExpected = true;
  phone.runtime.recorder.subscribe(() => {
    throw new Error('Injected listener failure');
  });

  await phone.moveRider(8, 10);

  expect(await saveSamples(phone)).toHaveLength(10);
});

it('stops the location watch at Finish', async () => {
  const phone = await launchRecording();

  phone.runtime.recorder.finishRecording();

  expect(phone.device.location.isWatching()).toBe(false);
});

describe('with a full disk', () => {
  async function launchFailingRecording() {
    const phone = await launchRecording();
    phone.device.logger.areErrorsExpected = true;
    phone.device.database.isDiskFull = true;
    await phone.moveRider(8, 30);
    return phone;
  }

  it('reports the failed write', async () => {
    const phone = await launchFailingRecording();

    expect(selectHasWriteFailure(phone.runtime.store.getState())).toBe(true);
  });

  it('stores every sample once space is free', async () => {
    const phone = await launchFailingRecording();

    phone.device.database.isDiskFull = false;
    await phone.moveRider(8, 10);
    await phone.restartApp();

    expect(await saveSamples(phone)).toHaveLength(40);
  });

  it('lets a failed Save be repeated', async () => {
    const phone = await launchFailingRecording();
    await expect(phone.saveActivity()).rejects.toThrow('SQLITE_FULL');

    phone.device.database.isDiskFull = false;

    expect(await saveSamples(phone)).toHaveLength(30);
  });
});
