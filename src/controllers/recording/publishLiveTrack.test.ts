import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {selectSnapshot} from '../../core/slices/live.slice';
import {measurePathLengthM} from '../../domain/geo/point';

async function recordKilometer() {
  const phone = await launchPhone();
  phone.runtime.recorder.startRecording('ride');
  await phone.moveRider(10, 101);
  return phone;
}

function measureTrackM(phone) {
  const {history, tail} = selectSnapshot(phone.runtime.store.getState()).track;
  return measurePathLengthM([...history, ...tail]);
}

it('includes what was ridden with the screen locked', async () => {
  const phone = await recordKilometer();

  phone.device.appState.setInForeground(false);
  await phone.moveRider(10, 50);
  phone.device.appState.setInForeground(true);

  expect(measureTrackM(phone)).toBeCloseTo(1500, -2);
});

it('restores the track after a restart', async () => {
  const phone = await recordKilometer();

  await phone.restartApp();
  await phone.moveRider(10, 50);

  expect(measureTrackM(phone)).toBeCloseTo(1500, -2);
});

it('starts the next activity without a track', async () => {
  const phone = await recordKilometer();
  await phone.saveActivity();

  phone.runtime.recorder.startRecording('ride');

  expect(measureTrackM(phone)).toBe(0);
});
