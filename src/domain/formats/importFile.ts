import {BYTES_PER_MB} from '../units';
import {ImportError} from './importError';

const MAX_IMPORT_SIZE_MB = 20;
const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * BYTES_PER_MB;

export interface ImportFile {
  /** With its extension. Empty if unknown. */
  name: string;
  bytes: Uint8Array;
}

export interface FileFormat {
  /** Lowercase, without the dot. */
  extensions: string[];
  /** Reads only the first bytes. */
  matchesContent(bytes: Uint8Array): boolean;
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new ImportError('tooLarge', {sizeMb: MAX_IMPORT_SIZE_MB});
  }
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

/**
 * Selects by content. The extension decides only for unrecognized content, so
 * that an empty or damaged file gets the message of its own format.
 */
export function selectImporter<Importer extends {format: FileFormat}>(
  importers: readonly Importer[],
  {name, bytes}: ImportFile,
): Importer {
  const extension = name.slice(name.lastIndexOf('.') + 1).toLowerCase();
  const importer =
    importers.find(({format}) => format.matchesContent(bytes)) ??
    importers.find(({format}) => format.extensions.includes(extension));
  if (importer === undefined) {
    const extensions = importers.flatMap(({format}) => format.extensions);
    throw new ImportError('wrongFormat', {
      format: extensions.join('/').toUpperCase(),
    });
  }
  return importer;
}
