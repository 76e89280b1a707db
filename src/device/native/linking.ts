import {Linking as NativeLinking} from 'react-native';
import type {Linking} from '../linking';

export const nativeLinking: Linking = {
  openUrl: url => NativeLinking.openURL(url),
  getInitialUrl: async () => (await NativeLinking.getInitialURL()) ?? undefined,
  subscribe(listener) {
    const subscription = NativeLinking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
