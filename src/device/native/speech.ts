import once from 'lodash/once';
import {type EmitterSubscription, Platform} from 'react-native';
import Tts from 'react-native-tts';
import type {Speech} from '../speech';
import {nativeLogger} from './logger';

const LANGUAGE = 'en-US';

/**
 * Makes audio duck music instead of stopping it. On iOS this selects the session
 * category for the whole app, so it must also precede a sound.
 */
export async function enableDucking(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setDucking(true);
}

/** The default voice has the phone's language. It stays if no English voice is installed. */
const selectVoice = once(() =>
  Tts.setDefaultLanguage(LANGUAGE).catch(error =>
    nativeLogger.logError(`Selecting a voice for ${LANGUAGE} failed`, error),
  ),
);

function listEndEvents(): string[] {
  // Subscribing to tts-error is an error on iOS.
  return Platform.OS === 'android'
    ? ['tts-finish', 'tts-cancel', 'tts-error']
    : ['tts-finish', 'tts-cancel'];
}

export const nativeSpeech: Speech = {
  async speakText(text) {
    await enableDucking();
    await selectVoice();
    // The audio queue speaks one utterance at a time, so any end event is ours.
    let subscriptions: EmitterSubscription[] = [];
    const endEventName = new Promise<string>(resolve => {
      subscriptions = listEndEvents().map(name =>
        Tts.addListener(name, () => resolve(name)),
      );
    });
    try {
      // The library's types omit that this returns a promise, which can reject.
      await Tts.speak(text);
      if ((await endEventName) === 'tts-error') {
        throw new Error('The speech engine reported tts-error');
      }
    } finally {
      subscriptions.forEach(subscription => subscription.remove());
    }
  },
  async stopSpeaking() {
    await Tts.stop(false);
  },
};
