import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {waitUntil} from '../../../__tests__/support/waitUntil';

/** Ends in a pause, so that the time that a restart takes changes no result. */
async function recordIntervals() {
  const phone = await launchWithSensors(['powerMeter'], {
    sport: 'ride',
    profile: {ftpW: 250},
  });
  for (const powerW of [200, 400, 150]) {
    phone.sensors.effort.powerW = powerW;
    await phone.moveRider(8, 60);
  }
  phone.runtime.recorder.pauseRecording();
  await phone.moveRider(0, 5);
  return phone;
}

function getAnalysis({runtime}) {
  return runtime.snapshots.createSnapshot().analysis;
}

function waitForAnalysis(phone) {
  return waitUntil(() => expect(getAnalysis(phone)).toBeDefined());
}

it('has the same analysis after a restart', async () => {
  const phone = await recordIntervals();
  const expected = getAnalysis(phone);

  await phone.restartApp();
  await waitForAnalysis(phone);

  expect(getAnalysis(phone)).toEqual(expected);
});

it('shows no partial result while it replays the samples', async () => {
  const phone = await recordIntervals();

  await phone.restartApp();

  expect(phone.readMetric('peakPower1min')).toBe('--');
});

it('continues a peak with the seconds recorded during the replay', async () => {
  const phone = await launchWithSensors(['powerMeter'], {sport: 'ride'});
  await phone.moveRider(8, 200);

  await phone.restartApp(30);
  await phone.moveRider(8, 69);
  await waitForAnalysis(phone);
  await phone.advanceTime(1);

  // 270 s at 200 W within 5 minutes.
  expect(phone.readMetric('peakPower5min')).toBe('180');
});

it('starts the next activity without the peaks of the previous one', async () => {
  const phone = await recordIntervals();
  await phone.saveActivity();

  phone.runtime.recorder.startRecording('ride');
  await phone.moveRider(8, 70);

  expect(phone.readMetric('peakPower1min')).toBe('150');
});
