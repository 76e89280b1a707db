import * as fs from '@dr.pogodin/react-native-fs';
import {keepLocalCopy} from '@react-native-documents/picker';
import {fromByteArray, toByteArray} from 'base64-js';
import type {FilePath, FileSystem} from '../fileSystem';

/** Encoding this many bytes as base64 blocks for about one frame. */
const WRITE_CHUNK_BYTES = 128 * 1024;

function resolvePath(path: FilePath): string {
  const rootDirectory = path.startsWith('caches/')
    ? fs.CachesDirectoryPath
    : fs.DocumentDirectoryPath;
  return rootDirectory + path.slice(path.indexOf('/'));
}

function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

function createParentDirectory(path: FilePath): Promise<void> {
  return fs.mkdir(getParentDirectory(resolvePath(path)));
}

async function appendChunks(path: FilePath, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
    await fs.appendFile(resolvePath(path), fromByteArray(chunk), 'base64');
  }
}

async function deletePath(path: FilePath): Promise<void> {
  if (await fs.exists(resolvePath(path))) {
    await fs.unlink(resolvePath(path));
  }
}

async function replaceFile(
  absoluteSourcePath: string,
  targetPath: FilePath,
): Promise<void> {
  await createParentDirectory(targetPath);
  // moveFile does not overwrite on iOS.
  await deletePath(targetPath);
  await fs.moveFile(absoluteSourcePath, resolvePath(targetPath));
}

export const nativeFileSystem: FileSystem = {
  async getFileSizeBytes(path) {
    return (await fs.exists(resolvePath(path)))
      ? (await fs.stat(resolvePath(path))).size
      : undefined;
  },
  async readFile(path) {
    return toByteArray(await fs.readFile(resolvePath(path), 'base64'));
  },
  async readRange(path, offset, byteCount) {
    return toByteArray(
      await fs.read(resolvePath(path), byteCount, offset, 'base64'),
    );
  },
  async writeFile(path, bytes) {
    const firstChunk = bytes.subarray(0, WRITE_CHUNK_BYTES);
    await createParentDirectory(path);
    await fs.writeFile(resolvePath(path), fromByteArray(firstChunk), 'base64');
    await appendChunks(path, bytes.subarray(WRITE_CHUNK_BYTES));
  },
  async appendFile(path, bytes) {
    await createParentDirectory(path);
    await appendChunks(path, bytes);
  },
  moveFile: (sourcePath, targetPath) =>
    replaceFile(resolvePath(sourcePath), targetPath),
  async copyExternalFile(uri, targetPath) {
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: 'copy'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    // The library creates a directory for each call.
    const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
    await replaceFile(copyPath, targetPath);
    await fs.unlink(getParentDirectory(copyPath));
  },
  deletePath,
  createDirectory: (path, {isExcludedFromBackup}) =>
    fs.mkdir(resolvePath(path), {
      NSURLIsExcludedFromBackupKey: isExcludedFromBackup,
    }),
  getFreeSpaceBytes: async () => (await fs.getFSInfo()).freeSpace,
  getFileUri: path =>
    `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`,
};
