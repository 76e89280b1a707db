import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {nativeKeepAwake} from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('calls the library function for isAwake %s', (isAwake, expected) => {
  nativeKeepAwake.setScreenAwake(isAwake);

  expect(expected).toHaveBeenCalledTimes(1);
});
