import NetInfo from '@react-native-community/netinfo';
import {createNativeConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function listChanges(connectionStates) {
  const changes = [];
  createNativeConnectivity().subscribe(isOnline => changes.push(isOnline));
  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => reportState({isConnected}));
  return changes;
}

it('reports each change once', () => {
  expect(listChanges([true, false, false, true])).toEqual([false, true]);
});

it('treats an unknown state as online', () => {
  expect(listChanges([false, null])).toEqual([false, true]);
});
