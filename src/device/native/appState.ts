import {AppState} from 'react-native';
import type {AppStateMonitor} from '../appState';

// The iOS state "inactive" (a system prompt, Control Center) is still visible.
export const nativeAppState: AppStateMonitor = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
