import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {getActivityLoad} from './activityLoad';

const HOUR = {sport: 'ride', movingS: 3600, athlete: {weightKg: 70}};

it('keeps the load of a past ride after the FTP changes', async () => {
  const phone = await launchRecording('indoorRide', {profile: {ftpW: 200}});
  phone.device.appState.setInForeground(false);
  phone.runtime.recorder.addReadingSource(() => ({powerW: 200}));
  await phone.advanceTime(3600);
  const activity = await phone.saveActivity();

  expect(getActivityLoad(activity, {ftpW: 250}).load).toBeCloseTo(100);
});

it.each([
  ['power', {weightedPowerW: 160, powerS: 3600, avgHr: 180}],
  ['pace', {sport: 'run', avgSpeedMs: 3.2, avgHr: 180}],
  ['hr', {avgHr: 144, avgEstPowerW: 300}],
  ['estPower', {avgEstPowerW: 160}],
])(
  'gives an hour at 80%% of the %s threshold a load of 64',
  (source, values) => {
    const profile = {ftpW: 200, maxHr: 200, thresholdSpeedMs: 4};

    expect(getActivityLoad({...HOUR, ...values}, profile)).toMatchObject({
      source,
      load: expect.closeTo(64),
    });
  },
);

it('has no load without a threshold', () => {
  expect(getActivityLoad({...HOUR, avgHr: 150}, {})).toBeUndefined();
});
