import {Linking} from 'react-native';
import {nativeLinking} from './linking';

it.each([
  ['content://files/7', 'content://files/7'],
  [null, undefined],
])('converts the launch URL %s to %s', async (url, expected) => {
  Linking.getInitialURL.mockResolvedValueOnce(url);

  expect(await nativeLinking.getInitialUrl()).toBe(expected);
});

it("passes an event's URL to the listener", () => {
  const listener = jest.fn();
  nativeLinking.subscribe(listener);
  const [, reportEvent] = Linking.addEventListener.mock.lastCall;

  reportEvent({url: 'content://files/7'});

  expect(listener).toHaveBeenCalledWith('content://files/7');
});
