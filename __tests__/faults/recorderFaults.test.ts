import {setImmediate} from 'node:timers/promises';
import {saveSamples} from '../support/recordingFixtures';
import {launchBackgroundRide} from './support/faults';

it.each(['store', 'sensors'])(
  'keeps every second if a subscriber of the %s throws',
  async sourceName => {
    const phone = await launchBackgroundRide();
    phone.device.logger.areErrorsExpected = true;
    phone.runtime[sourceName].subscribe(() => {
      throw new Error('Injected subscriber failure');
    });
    phone.rider.hasSignal = false;

    await phone.advanceTime(20);

    expect(await saveSamples(phone)).toHaveLength(50);
  },
);

describe('Resume while Save is being written', () => {
  async function resumeDuringSave() {
    const phone = await launchBackgroundRide();
    const pendingSave = phone.saveActivity();
    phone.runtime.recorder.resumeRecording();
    const activity = await pendingSave;
    await phone.advanceTime(5);
    return {phone, activity};
  }

  it('adds no sample to the saved activity', async () => {
    const {phone, activity} = await resumeDuringSave();

    expect(
      await phone.runtime.repositories.activities.listSamples(activity.id),
    ).toHaveLength(30);
  });

  it('leaves the location watch off', async () => {
    const {phone} = await resumeDuringSave();

    expect(phone.device.location.isWatching()).toBe(false);
  });
});

it('refuses Discard while Save is being written', async () => {
  const phone = await launchBackgroundRide();

  const results = await Promise.allSettled([
    phone.saveActivity(),
    phone.runtime.recorder.discardActivity(),
  ]);

  expect(results.map(({status}) => status)).toEqual(['fulfilled', 'rejected']);
});

it('drops progress that a feature saves during Discard', async () => {
  const {device, runtime} = await launchBackgroundRide();

  const pendingDiscard = runtime.recorder.discardActivity();
  await Promise.resolve();
  runtime.recorder.saveProgress('feature', {});
  await pendingDiscard;
  await setImmediate();

  expect(device.logger.entries).toEqual([]);
});
