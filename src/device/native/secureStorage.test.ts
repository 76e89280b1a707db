import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {nativeSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it.each([
  [{username: 'session', password: 'token'}, 'token'],
  [false, undefined],
])('converts the credentials %j to %s', async (credentials, expected) => {
  getGenericPassword.mockResolvedValueOnce(credentials);

  expect(await nativeSecureStorage.getSecret('session')).toBe(expected);
});

it('rejects a write that resolves to false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(
    nativeSecureStorage.setSecret('session', 'token'),
  ).rejects.toThrow('session');
});
