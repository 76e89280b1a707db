import {AppState} from 'react-native';
import {nativeAppState} from './appState';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the state %s as in the foreground: %s', (state, expected) => {
  const listener = jest.fn();
  nativeAppState.subscribe(listener);
  const [, reportState] = AppState.addEventListener.mock.lastCall;

  reportState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});
