import {Emitter} from '../../src/device/emitter';
import type {FilePath, FileSystem} from '../../src/device/fileSystem';
import type {ShareSheet} from '../../src/device/shareSheet';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedUrls: string[] = [];
  readonly fileShares = new Emitter<SharedFile>();

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFile(path: FilePath, mimeType: string): Promise<void> {
    const file = {
      name: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      bytes: await this.fileSystem.readFile(path),
    };
    this.sharedFiles.push(file);
    this.fileShares.emit(file);
  }

  async shareLink(url: string): Promise<void> {
    this.sharedUrls.push(url);
  }
}
