import {launchPhone} from '../../../dev/simulators/simulatedPhone';

async function enqueueCues(cues) {
  const phone = await launchPhone();
  cues.forEach(cue => phone.runtime.audio.enqueueCue(cue));
  return phone;
}

it('speaks waiting cues in order of priority', async () => {
  const phone = await enqueueCues([
    {priority: 'radar', text: 'car'},
    {priority: 'split', text: 'split'},
    {priority: 'turn', text: 'turn'},
  ]);

  await phone.advanceTime(10);

  expect(phone.device.speech.listTexts()).toEqual(['car', 'turn', 'split']);
});

it('repeats speech that a more urgent cue interrupted', async () => {
  const phone = await enqueueCues([
    {priority: 'turn', text: 'turn'},
    {priority: 'radar', text: 'car'},
  ]);

  await phone.advanceTime(10);

  expect(phone.device.speech.listTexts()).toEqual(['turn', 'car', 'turn']);
});

it('replaces a waiting cue that has the same key', async () => {
  const phone = await enqueueCues(
    ['first', 'second', 'third'].map(text => ({
      priority: 'turn',
      key: 'turn',
      text,
    })),
  );

  await phone.advanceTime(10);

  expect(phone.device.speech.listTexts()).toEqual(['first', 'third']);
});

it('releases the music after one of two overlapping cues is canceled', async () => {
  const phone = await enqueueCues([
    {priority: 'split', key: 'lap', text: 'lap'},
    {priority: 'split', text: 'split'},
  ]);
  const duckedStates = [];

  phone.runtime.audio.cancelCues('lap');
  for (const durationS of [1, 5]) {
    await phone.advanceTime(durationS);
    duckedStates.push(phone.device.speech.isMusicDucked());
  }

  expect(duckedStates).toEqual([true, false]);
});

it('still plays sounds without a speech engine', async () => {
  const phone = await launchPhone();
  phone.device.logger.areErrorsExpected = true;
  phone.device.speech.hasEngine = false;

  phone.runtime.audio.enqueueCue({priority: 'split', text: 'split'});
  phone.runtime.audio.enqueueCue({priority: 'split', sound: 'lap'});
  await phone.advanceTime(1);

  expect(phone.device.soundPlayer.playedSounds).toEqual(['lap']);
});
