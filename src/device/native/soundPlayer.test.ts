import noop from 'lodash/noop';
import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {nativeSoundPlayer} from './soundPlayer';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setDucking: jest.fn(),
}));
jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), {MAIN_BUNDLE: '/app', setActive: jest.fn()}),
);

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function playLapSound(
  platform,
  {loadError = null, play = onEnd => onEnd(true)} = {},
) {
  jest.replaceProperty(Platform, 'OS', platform);
  Sound.mockImplementation((_fileName, _directory, onLoad) => {
    Promise.resolve(loadError).then(onLoad);
    return {getDuration: () => 0.5, play, release: noop};
  });
  return nativeSoundPlayer.playSound('lap');
}

it.each([
  ['android', 'asset:'],
  ['ios', '/app'],
])('loads a sound on %s from %s', async (platform, directory) => {
  await playLapSound(platform);

  expect(Sound).toHaveBeenLastCalledWith(
    'sounds/lap.wav',
    directory,
    expect.any(Function),
  );
});

it('stops ducking music after a sound', async () => {
  await playLapSound('ios');

  expect(Sound.setActive).toHaveBeenLastCalledWith(false);
});

it('resolves soon after an interrupted sound would have ended', async () => {
  const onResolve = jest.fn();
  playLapSound('ios', {play: noop}).then(onResolve);

  await jest.advanceTimersByTimeAsync(2000);

  expect(onResolve).toHaveBeenCalled();
});

it('rejects if the sound does not load', async () => {
  const loadError = {message: 'resource not found'};

  await expect(playLapSound('android', {loadError})).rejects.toBe(loadError);
});
