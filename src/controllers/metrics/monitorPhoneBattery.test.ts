import {launchRecording} from '../../../__tests__/support/recordingFixtures';

/** The level falls from 87% to 84% in 15 minutes. */
async function drainBattery() {
  const phone = await launchRecording('indoorRide');
  await phone.advanceTime(5);
  phone.device.deviceInfo.batteryPct = 84;
  await phone.restartApp(896);
  await phone.advanceTime(2);
  return phone;
}

it('measures the drain across a restart', async () => {
  const phone = await drainBattery();

  expect(phone.readMetric('phoneBatteryDrain')).toBe('12');
});

it('has no drain once the phone is charging', async () => {
  const phone = await drainBattery();

  phone.device.deviceInfo.batteryPct = 85;
  await phone.advanceTime(62);

  expect(phone.readMetric('phoneBatteryDrain')).toBe('--');
});
