import {FakeFileSystem} from '../../dev/fakes/fakeFileSystem';
import {CancellationError} from '../device/runTask';
import {readImportFile} from './readImportFile';

const LIMIT_BYTES = 20 * 1024 * 1024;

let fileSystem: FakeFileSystem;

beforeEach(() => {
  fileSystem = new FakeFileSystem();
});

it('reads a file of exactly 20 MB', async () => {
  const content = Buffer.alloc(LIMIT_BYTES, 'abc');

  const {bytes} = await readImportFile(
    fileSystem,
    fileSystem.addExternalFile('a.gpx', content),
  );

  expect(content.equals(bytes)).toBe(true);
});

it('rejects a larger reported size without opening the file', async () => {
  const file = {
    uri: 'file:///absent',
    name: 'a.gpx',
    sizeBytes: LIMIT_BYTES + 1,
  };

  await expect(readImportFile(fileSystem, file)).rejects.toThrow('tooLarge');
});

it('rejects a larger file whose size was not reported', async () => {
  const {uri} = fileSystem.addExternalFile(
    'a.gpx',
    new Uint8Array(LIMIT_BYTES + 1),
  );

  await expect(readImportFile(fileSystem, {uri, name: ''})).rejects.toThrow(
    'tooLarge',
  );
});

it('stops when it is canceled', async () => {
  const file = fileSystem.addExternalFile('a.gpx', 'text');

  await expect(
    readImportFile(fileSystem, file, {signal: AbortSignal.abort()}),
  ).rejects.toThrow(CancellationError);
});

it('deletes its temporary copy', async () => {
  await readImportFile(fileSystem, fileSystem.addExternalFile('a.gpx', 'text'));

  expect(fileSystem.files.size).toBe(0);
});
