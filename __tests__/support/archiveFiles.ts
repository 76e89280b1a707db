import {
  exportArchive,
  restoreArchiveFile,
} from '../../src/controllers/backup/archiveBackup';

export async function createArchive({device, runtime}) {
  const {path} = await exportArchive(runtime);
  return Buffer.from(await device.fileSystem.readFile(path));
}

export function restoreContent({device, runtime}, content: Buffer | string) {
  return restoreArchiveFile(
    runtime,
    device.fileSystem.addExternalFile('backup', content),
  );
}
