import type {
  DocumentPicker,
  ExternalFile,
} from '../../src/device/documentPicker';
import type {FakeFileSystem} from './fakeFileSystem';

export class FakeDocumentPicker implements DocumentPicker {
  /** Lets a person call `selectFile` while the picker is open. */
  showChooser?: (allowsMultiple: boolean) => Promise<void>;
  private readonly selectedFiles: ExternalFile[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  /** Adds a file to the next result. Without one, the user cancels. */
  selectFile(name: string, content: Uint8Array | string): void {
    this.selectedFiles.push(this.fileSystem.addExternalFile(name, content));
  }

  async pickFiles(options: {allowsMultiple: boolean}): Promise<ExternalFile[]> {
    await this.showChooser?.(options.allowsMultiple);
    return this.selectedFiles.splice(0);
  }
}
