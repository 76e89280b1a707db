import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../connectivity';
import {Emitter} from '../emitter';

export function createNativeConnectivity(): Connectivity {
  const changes = new Emitter<boolean>();
  let isOnline = true;

  // The default reachability probe sends requests to Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state => {
    const isConnected = state.isConnected ?? true;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      changes.emit(isOnline);
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: listener => changes.subscribe(listener),
  };
}
