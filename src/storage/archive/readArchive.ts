import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {Gunzip} from 'fflate';
import type {Clock} from '../../device/clock';
import {runTask, type TaskOptions} from '../../device/runTask';
import {ImportError} from '../../domain/formats/importError';
import type {Task} from '../../domain/task';
import {MIGRATIONS} from '../migrations';
import {ARCHIVE_FORMAT, type ArchiveLine} from './archiveLine';
import {LineChecksum} from './lineChecksum';

const READ_BYTES = 64 * 1024;
/** Decompressing and parsing this many bytes blocks for about one frame. */
const STEP_BYTES = 8 * 1024;
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

export interface ArchiveInput {
  sizeBytes: number;
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

class LineDecoder {
  private hasHeader = false;
  private hasEnd = false;
  private partialLine = '';
  private readonly completeLines: string[] = [];
  private readonly checksum = new LineChecksum();
  private readonly textDecoder = new TextDecoder();
  private readonly gunzip = new Gunzip(bytes => {
    const lines = this.textDecoder.decode(bytes, {stream: true}).split('\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';
    this.completeLines.push(...lines);
  });

  *decodeLines(bytes: Uint8Array): Task<ArchiveLine[]> {
    const lines: ArchiveLine[] = [];
    for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
      yield offset / bytes.length;
      lines.push(
        ...this.decodeStep(bytes.subarray(offset, offset + STEP_BYTES)),
      );
    }
    return lines;
  }

  assertEnd(): void {
    if (!this.hasEnd) {
      throw new ImportError(this.hasHeader ? 'truncated' : 'notBackup');
    }
  }

  private decodeStep(bytes: Uint8Array): ArchiveLine[] {
    try {
      this.gunzip.push(bytes);
      if (this.partialLine.length > MAX_LINE_LENGTH) {
        throw new RangeError(
          `A line must have at most ${MAX_LINE_LENGTH} characters`,
        );
      }
      return this.completeLines.splice(0).map(text => this.parseLine(text));
    } catch (error) {
      throw error instanceof ImportError
        ? error
        : new ImportError(this.hasHeader ? 'damaged' : 'notBackup');
    }
  }

  private parseLine(text: string): ArchiveLine {
    const line: ArchiveLine = JSON.parse(
      this.hasHeader ? this.checksum.verifyChecksum(text) : text,
    );
    if (!this.hasHeader) {
      if (line.type !== 'header' || line.format !== ARCHIVE_FORMAT) {
        throw new ImportError('notBackup');
      }
      if (line.schemaVersion > MIGRATIONS.length) {
        throw new ImportError('newerBackup');
      }
    }
    this.hasHeader = true;
    this.hasEnd = line.type === 'end';
    return line;
  }
}

/** Streams the lines to `visitLine`. Rejects with `ImportError`, possibly after some lines. */
export async function readArchive(
  {sizeBytes, readRange}: ArchiveInput,
  {clock, signal, onProgress}: TaskOptions & {clock: Clock},
  visitLine: (line: ArchiveLine) => Promise<void>,
): Promise<void> {
  const decoder = new LineDecoder();
  for (let offset = 0; offset < sizeBytes; offset += READ_BYTES) {
    onProgress?.(offset / sizeBytes);
    const bytes = await readRange(
      offset,
      Math.min(READ_BYTES, sizeBytes - offset),
    );
    const lines = await runTask(decoder.decodeLines(bytes), clock, {signal});
    for (const line of lines) {
      await visitLine(line);
    }
  }
  decoder.assertEnd();
}
