import {getBatteryLevel} from 'react-native-device-info';
import {nativeDeviceInfo} from './deviceInfo';

jest.mock('react-native-device-info', () => ({getBatteryLevel: jest.fn()}));

it.each([
  [0.55000001, 55],
  [0, 0],
  [-1, undefined],
])('converts the battery level %d to %s', async (level, expected) => {
  getBatteryLevel.mockResolvedValueOnce(level);

  expect(await nativeDeviceInfo.getBatteryPct()).toBe(expected);
});
