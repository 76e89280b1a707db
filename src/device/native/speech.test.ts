import {Platform} from 'react-native';
import Tts from 'react-native-tts';
import {flushMicrotasks} from '../../../dev/simulators/simulation';
import {nativeSpeech} from './speech';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setDefaultLanguage: jest.fn(async () => 'success'),
  setDucking: jest.fn(),
  speak: jest.fn(),
  addListener: jest.fn(() => ({remove() {}})),
}));

async function speakUntilEvent(eventName) {
  Tts.addListener.mockClear();
  const utterance = nativeSpeech.speakText('Turn left');
  await flushMicrotasks();
  const [, reportEnd] = Tts.addListener.mock.calls.find(
    ([name]) => name === eventName,
  );
  reportEnd();
  return utterance;
}

it('ducks other audio', async () => {
  await speakUntilEvent('tts-finish');

  expect(Tts.setDucking).toHaveBeenCalledWith(true);
});

it.each(['tts-finish', 'tts-cancel'])('resolves on %s', async eventName => {
  await expect(speakUntilEvent(eventName)).resolves.toBeUndefined();
});

it("speaks English whatever the phone's language is", async () => {
  await speakUntilEvent('tts-finish');

  expect(Tts.setDefaultLanguage).toHaveBeenCalledWith('en-US');
});

it('rejects when the Android engine fails during an utterance', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await expect(speakUntilEvent('tts-error')).rejects.toThrow('tts-error');
});

it('rejects when audio focus is refused', async () => {
  Tts.speak.mockRejectedValueOnce(new Error('failed to request audio focus'));

  await expect(nativeSpeech.speakText('Turn left')).rejects.toThrow(
    'audio focus',
  );
});
