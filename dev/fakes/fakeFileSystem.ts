import {fromByteArray} from 'base64-js';
import type {ExternalFile} from '../../src/device/documentPicker';
import {Emitter} from '../../src/device/emitter';
import type {FilePath, FileSystem} from '../../src/device/fileSystem';

export class FakeFileSystem implements FileSystem {
  files = new Map<FilePath, Uint8Array>();
  /** A write of more bytes than this fails. */
  freeSpaceBytes = 32 * 1024 ** 3;
  /** Emits the path of each file that is written or deleted. */
  readonly changes = new Emitter<FilePath>();
  private readonly externalFiles = new Map<string, Uint8Array>();

  /** Creates a file in another app's storage. */
  addExternalFile(name: string, content: Uint8Array | string): ExternalFile {
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const uri = `file:///external/${this.externalFiles.size}/${encodeURIComponent(name)}`;
    this.externalFiles.set(uri, bytes);
    return {uri, name, sizeBytes: bytes.length};
  }

  async getFileSizeBytes(path: FilePath): Promise<number | undefined> {
    return this.files.get(path)?.length;
  }

  async readFile(path: FilePath): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: no file at path ${path}`);
    }
    return bytes;
  }

  async readRange(
    path: FilePath,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array> {
    const bytes = await this.readFile(path);
    if (byteCount < 1 || offset + byteCount > bytes.length) {
      throw new RangeError(
        `offset ${offset} and byteCount ${byteCount} must select a range within ${bytes.length} bytes`,
      );
    }
    return bytes.slice(offset, offset + byteCount);
  }

  async writeFile(path: FilePath, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeSpaceBytes) {
      throw new Error(`ENOSPC: no space left for path ${path}`);
    }
    this.files.set(path, new Uint8Array(bytes));
    this.changes.emit(path);
  }

  appendFile(path: FilePath, bytes: Uint8Array): Promise<void> {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    return this.writeFile(path, joinedBytes);
  }

  async moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void> {
    await this.writeFile(targetPath, await this.readFile(sourcePath));
    await this.deletePath(sourcePath);
  }

  async copyExternalFile(uri: string, targetPath: FilePath): Promise<void> {
    const bytes = this.externalFiles.get(uri);
    if (bytes === undefined) {
      throw new Error(`ENOENT: no file at uri ${uri}`);
    }
    await this.writeFile(targetPath, bytes);
  }

  async deletePath(path: FilePath): Promise<void> {
    const paths = this.files.has(path)
      ? [path]
      : [...this.files.keys()].filter(other => other.startsWith(`${path}/`));
    for (const filePath of paths) {
      this.files.delete(filePath);
      this.changes.emit(filePath);
    }
  }

  /** Directories exist only as prefixes of file paths. */
  async createDirectory(): Promise<void> {}

  async getFreeSpaceBytes(): Promise<number> {
    return this.freeSpaceBytes;
  }

  getFileUri(path: FilePath): string {
    const bytes = this.files.get(path) ?? new Uint8Array();
    return `data:application/octet-stream;base64,${fromByteArray(bytes)}`;
  }
}
