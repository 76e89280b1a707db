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

function playLapSound(platform, loadError = null) {
  jest.replaceProperty(Platform, 'OS', platform);
  Sound.mockImplementation((_fileName, _directory, onLoad) => {
    queueMicrotask(() => onLoad(loadError));
    return {play: onEnd => onEnd(true), release() {}};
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

it('rejects if the sound does not load', async () => {
  const error = {message: 'resource not found'};

  await expect(playLapSound('android', error)).rejects.toBe(error);
});
