import * as fs from '@dr.pogodin/react-native-fs';
import {keepLocalCopy} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {nativeFileSystem} from './fileSystem';

jest.mock('@react-native-documents/picker', () => ({keepLocalCopy: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/Caches',
  DocumentDirectoryPath: '/app/Documents',
  appendFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('passes the length of a range before its position', async () => {
  fs.read.mockResolvedValueOnce('AQID');

  await nativeFileSystem.readRange('documents/a.fit', 40, 3);

  expect(fs.read).toHaveBeenCalledWith('/app/Documents/a.fit', 3, 40, 'base64');
});

it('writes every byte of a file that spans several chunks', async () => {
  const bytes = Uint8Array.from({length: 300_000}, (_, index) => index % 251);

  await nativeFileSystem.writeFile('caches/a.fit', bytes);

  const calls = [...fs.writeFile.mock.calls, ...fs.appendFile.mock.calls];
  const chunks = calls.map(([, base64]) => toByteArray(base64));
  expect(chunks.join()).toBe(bytes.join());
});

it('reports no size for a missing file', async () => {
  fs.exists.mockResolvedValueOnce(false);

  expect(await nativeFileSystem.getFileSizeBytes('caches/a')).toBeUndefined();
});

it('deletes the target of a move, which iOS does not overwrite', async () => {
  fs.exists.mockResolvedValueOnce(true);

  await nativeFileSystem.moveFile('caches/a', 'documents/b');

  expect(fs.unlink).toHaveBeenCalledWith('/app/Documents/b');
});

it('decodes the URI of a copied file', async () => {
  const localUri = 'file:///my%20app/1/copy';
  keepLocalCopy.mockResolvedValueOnce([{status: 'success', localUri}]);

  await nativeFileSystem.copyExternalFile('content://files/7', 'caches/a');

  expect(fs.moveFile).toHaveBeenCalledWith('/my app/1/copy', '/app/Caches/a');
});

it('rejects a copy whose status is an error', async () => {
  keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'EACCES'}]);

  await expect(
    nativeFileSystem.copyExternalFile('content://files/7', 'caches/a'),
  ).rejects.toThrow('EACCES');
});

it('encodes a file name in its URI', () => {
  expect(nativeFileSystem.getFileUri('caches/Ride #2.gpx')).toBe(
    'file:///app/Caches/Ride%20%232.gpx',
  );
});
