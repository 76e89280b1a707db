import uniqueId from 'lodash/uniqueId';
import type {ExternalFile} from '../device/documentPicker';
import type {FilePath, FileSystem} from '../device/fileSystem';
import {CancellationError, type TaskOptions} from '../device/runTask';
import {ImportError} from '../domain/formats/importError';
import {assertImportSize, type ImportFile} from '../domain/formats/importFile';

/** Decoding this many bytes from base64 blocks for about one frame. */
const CHUNK_BYTES = 128 * 1024;

async function readChunks(
  fileSystem: FileSystem,
  path: FilePath,
  {signal, onProgress}: TaskOptions,
): Promise<Uint8Array> {
  const sizeBytes = (await fileSystem.getFileSizeBytes(path)) ?? 0;
  assertImportSize(sizeBytes);
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    if (signal?.aborted) {
      throw new CancellationError('Reading was canceled through signal');
    }
    const byteCount = Math.min(CHUNK_BYTES, sizeBytes - offset);
    bytes.set(await fileSystem.readRange(path, offset, byteCount), offset);
    onProgress?.(offset / sizeBytes);
  }
  return bytes;
}

/** Reads a picked or opened file. A file above the size limit is rejected unread. */
export async function readImportFile(
  fileSystem: FileSystem,
  {uri, name, sizeBytes = 0}: ExternalFile,
  options: TaskOptions = {},
): Promise<ImportFile> {
  assertImportSize(sizeBytes);
  const path: FilePath = `caches/imports/${uniqueId()}`;
  try {
    await fileSystem.copyExternalFile(uri, path).catch(() => {
      throw new ImportError('unreadable');
    });
    return {name, bytes: await readChunks(fileSystem, path, options)};
  } finally {
    await fileSystem.deletePath(path);
  }
}
