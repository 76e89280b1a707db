import {type EmitterSubscription, Platform} from 'react-native';
import Tts from 'react-native-tts';
import type {Speech} from '../speech';

/**
 * Makes audio duck music instead of stopping it. On iOS this selects the session
 * category for the whole app, so it must also precede a sound.
 */
export async function enableDucking(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setDucking(true);
}

function listEndEvents(): string[] {
  // Subscribing to tts-error is an error on iOS.
  return Platform.OS === 'android'
    ? ['tts-finish', 'tts-cancel', 'tts-error']
    : ['tts-finish', 'tts-cancel'];
}

export const nativeSpeech: Speech = {
  async speakText(text) {
    await enableDucking();
    // The audio queue speaks one utterance at a time, so any end event is ours.
    let subscriptions: EmitterSubscription[] = [];
    const utteranceEnd = new Promise(resolve => {
      subscriptions = listEndEvents().map(name =>
        Tts.addListener(name, resolve),
      );
    });
    try {
      // The library's types omit that this returns a promise, which can reject.
      await Tts.speak(text);
      await utteranceEnd;
    } finally {
      subscriptions.forEach(subscription => subscription.remove());
    }
  },
  async stopSpeaking() {
    await Tts.stop(false);
  },
};
