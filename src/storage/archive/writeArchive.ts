import {Gzip, strToU8} from 'fflate';
import type {Clock} from '../../device/clock';
import {runTask} from '../../device/runTask';
import type {Task} from '../../domain/task';
import {MIGRATIONS} from '../migrations';
import {ARCHIVE_FORMAT, type ArchiveLine} from './archiveLine';
import {LineChecksum} from './lineChecksum';

/** Compressing this many bytes blocks for about one frame. */
const STEP_BYTES = 16 * 1024;

const HEADER: ArchiveLine = {
  type: 'header',
  format: ARCHIVE_FORMAT,
  schemaVersion: MIGRATIONS.length,
};

export type LineWriter = (line: ArchiveLine) => Promise<void>;

interface ArchiveOutput {
  clock: Clock;
  signal?: AbortSignal;
  writeChunk(chunk: Uint8Array): unknown;
}

function* compressText(gzip: Gzip, text: string): Task<void> {
  const bytes = strToU8(text);
  for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
    yield offset / bytes.length;
    gzip.push(bytes.subarray(offset, offset + STEP_BYTES));
    // Otherwise fflate collects its first 96 KB and compresses them at once.
    gzip.flush();
  }
}

/** Streams the lines of `writeContent`, so memory use does not grow with the archive. */
export async function writeArchive(
  {clock, signal, writeChunk}: ArchiveOutput,
  writeContent: (writeLine: LineWriter) => Promise<void>,
): Promise<void> {
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({level: 1, mtime: 0}, chunk => chunks.push(chunk));
  const checksum = new LineChecksum();
  let bufferedText = `${JSON.stringify(HEADER)}\n`;

  const writeLine: LineWriter = async line => {
    const isLast = line.type === 'end';
    bufferedText += `${checksum.addChecksum(JSON.stringify(line))}\n`;
    if (isLast || bufferedText.length >= STEP_BYTES) {
      await runTask(compressText(gzip, bufferedText), clock, {signal});
      bufferedText = '';
    }
    if (isLast) {
      gzip.push(new Uint8Array(), true);
    }
    for (const chunk of chunks.splice(0)) {
      await writeChunk(chunk);
    }
  };

  await writeContent(writeLine);
  await writeLine({type: 'end'});
}
