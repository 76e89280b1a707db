import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {saveBike, setActiveBike} from '../../core/slices/bikes.slice';
import {updateProfile} from '../../core/slices/profile.slice';
import {DEFAULT_BIKE_SETUP} from '../../domain/bike';

function chooseGravelBike({runtime: {store}}) {
  store.dispatch(
    saveBike({...DEFAULT_BIKE_SETUP, id: 'gravel', name: 'Gravel'}),
  );
  store.dispatch(setActiveBike('gravel'));
}

/** Rides at 200 W, and sets the FTP to 250 W after 10 s. */
async function setFtpDuringRide(profile = {}) {
  const phone = await launchWithSensors(['powerMeter'], {
    sport: 'ride',
    tier: 'tier2',
    profile,
  });
  phone.sensors.effort.powerW = 200;
  await phone.moveRider(8, 10);
  phone.runtime.store.dispatch(updateProfile({ftpW: 250}));
  await phone.moveRider(8, 5);
  return phone;
}

it('saves a ride with the bike that was chosen after Start', async () => {
  const phone = await launchRecording('ride');

  chooseGravelBike(phone);

  expect((await phone.saveActivity()).bikeId).toBe('gravel');
});

it('gives a run no bike', async () => {
  const phone = await launchRecording('run');

  chooseGravelBike(phone);

  expect((await phone.saveActivity()).bikeId).toBeUndefined();
});

// 200 W is 80% of the FTP.
it('shows the power zone once a missing FTP is set', async () => {
  const phone = await setFtpDuringRide();

  expect(phone.readMetric('powerZone')).toBe('3');
});

// Below the FTP, the default 20 kJ stay untouched.
it('shows the W′ balance once a missing FTP is set', async () => {
  const phone = await setFtpDuringRide();

  await waitUntil(async () => {
    await phone.moveRider(8, 1);
    expect(phone.readMetric('wPrimeBalance')).toBe('20.0');
  });
});

it('keeps the added FTP after a restart', async () => {
  const phone = await setFtpDuringRide();

  await phone.restartApp();

  expect(phone.runtime.recorder.getState().activity.athlete.ftpW).toBe(250);
});

it('keeps the FTP that the ride started with', async () => {
  const phone = await setFtpDuringRide({ftpW: 180});

  expect((await phone.saveActivity()).athlete.ftpW).toBe(180);
});
