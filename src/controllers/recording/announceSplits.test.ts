import {launchRecording} from '../../../__tests__/support/recordingFixtures';

it('speaks the pace of each kilometer of a run', async () => {
  const phone = await launchRecording('run');

  await phone.moveRider(4, 510);

  expect(phone.device.speech.listTexts().at(-1)).toBe(
    '2 kilometers in 8 minutes 21 seconds. Pace 4 minutes 10 seconds per kilometer.',
  );
});

it('speaks the speed of a ride in miles', async () => {
  const phone = await launchRecording('ride', {
    profile: {units: 'imperial'},
    settings: {splitInterval: {ride: 1, run: 1}},
  });

  await phone.moveRider(10, 170);

  expect(phone.device.speech.listTexts()).toEqual([
    '1 mile in 2 minutes 42 seconds. Speed 22.2 miles per hour.',
  ]);
});

it('measures a split from the previous one across a restart', async () => {
  const phone = await launchRecording('run');
  await phone.moveRider(2, 502);
  await phone.restartApp();

  await phone.moveRider(4, 255);

  expect(phone.device.speech.listTexts().at(-1)).toMatch(
    /Pace 4 minutes 1[01] seconds/,
  );
});

it('stays silent when the voice is off', async () => {
  const phone = await launchRecording('run', {
    settings: {isVoiceEnabled: false},
  });

  await phone.moveRider(4, 260);

  expect(phone.device.speech.listTexts()).toEqual([]);
});
