import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import type {SoundName, SoundPlayer} from '../soundPlayer';
import {enableDucking} from './speech';

const END_TIMEOUT_MARGIN_MS = 1000;

function loadSound(name: SoundName): Promise<Sound> {
  const directory = Platform.OS === 'android' ? 'asset:' : Sound.MAIN_BUNDLE;
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(`sounds/${name}.wav`, directory, error =>
      error ? reject(error) : resolve(sound),
    );
  });
}

/** iOS reports no end of a sound that a call or unplugged headphones have paused. */
function playToEnd(sound: Sound): Promise<void> {
  return new Promise(resolve => {
    const timeoutMs = sound.getDuration() * 1000 + END_TIMEOUT_MARGIN_MS;
    const timerId = setTimeout(resolve, timeoutMs);
    sound.play(() => {
      clearTimeout(timerId);
      resolve();
    });
  });
}

export const nativeSoundPlayer: SoundPlayer = {
  async playSound(name) {
    if (Platform.OS === 'ios') {
      await enableDucking();
    }
    // Loading activates the iOS audio session, which ducks music until it is
    // deactivated. Therefore sounds are not preloaded.
    const sound = await loadSound(name);
    await playToEnd(sound);
    sound.release();
    Sound.setActive(false);
  },
};
