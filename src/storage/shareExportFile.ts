import {v4 as createUuid} from 'uuid';
import type {DeviceServices} from '../device/deviceServices';

/** At 4 bytes a code point, this stays below the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;
const RESERVED_CHARACTER_PATTERN = /^\.+|[\s/\\:*?"<>|#%]+/g;

interface ExportFile {
  /** The user's name for the content; any text. */
  title: string;
  extension: string;
  mimeType: string;
  /** The content, in order. */
  chunks: readonly Uint8Array[];
}

export interface SharableFile {
  path: `caches/${string}`;
  mimeType: string;
}

export function createFileName(title: string, extension: string): string {
  const codePoints = Array.from(title.replace(RESERVED_CHARACTER_PATTERN, ' '));
  const baseName = codePoints.slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${baseName || 'export'}.${extension}`;
}

/**
 * The receiving app may read the file after the sheet closes, so it stays in the
 * caches, in a directory of its own where no later export replaces it.
 */
export async function writeExportFile(
  {fileSystem}: Pick<DeviceServices, 'fileSystem'>,
  {title, extension, mimeType, chunks}: ExportFile,
): Promise<SharableFile> {
  const path =
    `caches/exports/${createUuid()}/${createFileName(title, extension)}` as const;
  for (const chunk of chunks) {
    await fileSystem.appendFile(path, chunk);
  }
  return {path, mimeType};
}

export async function shareExportFile(
  device: Pick<DeviceServices, 'fileSystem' | 'shareSheet'>,
  file: ExportFile,
): Promise<void> {
  const {path, mimeType} = await writeExportFile(device, file);
  await device.shareSheet.shareFile(path, mimeType);
}
