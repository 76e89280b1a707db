import {launchRecording} from '../../../__tests__/support/recordingFixtures';

it('shows the totals in the ongoing notification', async () => {
  const phone = await launchRecording();

  await phone.moveRider(10, 100);

  expect(phone.device.foregroundService.notification.body).toBe(
    '1:40 · 0.99 km',
  );
});

it('keeps the service running during a pause', async () => {
  const phone = await launchRecording();

  await phone.moveRider(0, 60);

  expect(phone.device.foregroundService.notification.title).toBe('Auto-paused');
});

it('stops the service at Finish', async () => {
  const phone = await launchRecording();

  phone.runtime.recorder.finishRecording();
  await phone.advanceTime(10);

  expect(phone.device.foregroundService.notification).toBeUndefined();
});

it('does not claim the location service type indoors', async () => {
  const phone = await launchRecording('indoorRide');

  await phone.advanceTime(1);

  expect(phone.device.foregroundService.notification.usesLocation).toBe(false);
});
