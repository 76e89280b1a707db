/**
 * Relative, because iOS moves the app's container during an update. The system
 * may delete anything under `caches/` while the app is not running.
 */
export type FilePath = `${'documents' | 'caches'}/${string}`;

/** Every operation that creates a file also creates its parent directories. */
export interface FileSystem {
  /** Absent if there is no file at `path`. */
  getFileSizeBytes(path: FilePath): Promise<number | undefined>;
  /** Decoding blocks in proportion to the size: read large files in ranges. */
  readFile(path: FilePath): Promise<Uint8Array>;
  /** The range must not be empty and must lie within the file. */
  readRange(
    path: FilePath,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  writeFile(path: FilePath, bytes: Uint8Array): Promise<void>;
  appendFile(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Replaces a file at `targetPath`. */
  moveFile(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** `uri` comes from the document picker or "Open with", and can be copied once. */
  copyExternalFile(uri: string, targetPath: FilePath): Promise<void>;
  /** Deletes a file, or a directory with its content. `path` need not exist. */
  deletePath(path: FilePath): Promise<void>;
  createDirectory(
    path: FilePath,
    options: {isExcludedFromBackup: boolean},
  ): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
  /** Returns a URI that `Image` can load. */
  getFileUri(path: FilePath): string;
}
