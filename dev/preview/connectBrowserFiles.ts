import {del, entries, set} from 'idb-keyval';
import type {FilePath} from '../../src/device/fileSystem';
import type {FakeDevice} from '../fakes/fakeDevice';
import type {FakeFileSystem} from '../fakes/fakeFileSystem';
import type {SharedFile} from '../fakes/fakeShareSheet';

async function persistFiles(fileSystem: FakeFileSystem): Promise<void> {
  const storedEntries = await entries<FilePath, Uint8Array>();
  // The store also holds the device snapshot, whose key is not a path.
  fileSystem.files = new Map(
    storedEntries.filter(([key]) => key.includes('/')),
  );
  fileSystem.changes.subscribe(path => {
    const bytes = fileSystem.files.get(path);
    return bytes ? set(path, bytes) : del(path);
  });
}

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowsMultiple;
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function downloadFile({name, mimeType, bytes}: SharedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], {type: mimeType}),
  );
  link.click();
}

/** Files survive a reload, the picker is the browser's chooser, and sharing downloads. */
export async function connectBrowserFiles(device: FakeDevice): Promise<void> {
  const {documentPicker, fileSystem, shareSheet} = device;
  await persistFiles(fileSystem);
  shareSheet.fileShares.subscribe(downloadFile);
  documentPicker.showChooser = async allowsMultiple => {
    for (const file of await chooseFiles(allowsMultiple)) {
      const bytes = new Uint8Array(await file.arrayBuffer());
      documentPicker.selectFile(file.name, bytes);
    }
  };
}
