import {storeActivity} from '../../../__tests__/support/activityFixtures';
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

it('uses heart rate if the power meter failed early in the ride', () => {
  const activity = {...HOUR, weightedPowerW: 160, powerS: 120, avgHr: 144};

  expect(getActivityLoad(activity, {ftpW: 200, maxHr: 200}).load).toBeCloseTo(
    64,
  );
});

it('uses a short stretch of power if there is no other reading', () => {
  const activity = {...HOUR, weightedPowerW: 200, powerS: 360};

  expect(getActivityLoad(activity, {ftpW: 200}).load).toBeCloseTo(10);
});

it.each([
  ['no FTP', undefined, 1],
  ['an FTP of 160 W', 160, 1.25],
])(
  'fixes the intensity of a ride with %s once a later one is saved',
  async (_name, ftpW, expected) => {
    const phone = await launchRecording('indoorRide', {profile: {ftpW: 200}});
    const id = await storeActivity(phone, [{durationS: 60, powerW: 200}], {
      athlete: {weightKg: 70, ftpW},
    });
    await phone.advanceTime(5);

    await phone.saveActivity();
    await phone.runtime.activities.completeAnalyses();

    const activity =
      await phone.runtime.repositories.activities.getActivity(id);
    expect(getActivityLoad(activity, {ftpW: 250}).intensity).toBeCloseTo(
      expected,
    );
  },
);
