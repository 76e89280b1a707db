import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import type {SoundName, SoundPlayer} from '../soundPlayer';
import {enableDucking} from './speech';

function loadSound(name: SoundName): Promise<Sound> {
  const directory = Platform.OS === 'android' ? 'asset:' : Sound.MAIN_BUNDLE;
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(`sounds/${name}.wav`, directory, error =>
      error ? reject(error) : resolve(sound),
    );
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
    await new Promise(resolve => sound.play(resolve));
    sound.release();
    Sound.setActive(false);
  },
};
