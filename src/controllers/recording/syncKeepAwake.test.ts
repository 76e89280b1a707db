import {launchRecording} from '../../../__tests__/support/recordingFixtures';

it.each([true, false])(
  'follows the setting isScreenKeptAwake = %s while recording',
  async isScreenKeptAwake => {
    const phone = await launchRecording('ride', {
      settings: {isScreenKeptAwake},
    });

    expect(phone.device.keepAwake.isScreenAwake).toBe(isScreenKeptAwake);
  },
);

it('ends keep-awake after Finish', async () => {
  const phone = await launchRecording();

  phone.runtime.recorder.finishRecording();

  expect(phone.device.keepAwake.isScreenAwake).toBe(false);
});
