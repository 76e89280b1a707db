// A FIT file is a header, a data section, and the CRC-16 of both.
/* eslint-disable no-bitwise -- A CRC is defined on bits. */
import {FitEncoder} from 'fit-file-parser';
import times from 'lodash/times';
import type {Task} from '../../task';
import {concatenateBytes} from '../concatenateBytes';
import {ImportError} from '../importError';
import {FIT_FORMAT} from './fitFormat';

const DATA_SIZE_OFFSET = 4;
const CRC_BYTES = 2;
const STEP_BYTES = 32 * 1024;
/** A shorter run of 0x00 or 0xff can be the last fields of a message. */
const MIN_PADDING_BYTES = 16;
const CRC_TABLE = times(256, byte => FitEncoder.calculateCRC([byte]));

export type FrameDefect = 'truncated' | 'damaged';

interface FitFrame {
  header: Uint8Array;
  data: Uint8Array;
  /** If present, `data` is all that was written after the header. */
  defect?: FrameDefect;
}

function* calculateCrc(bytes: Uint8Array): Task<number> {
  let crc = 0;
  for (let offset = 0; offset < bytes.length; offset++) {
    if (offset % STEP_BYTES === 0) {
      yield offset / bytes.length;
    }
    crc = (crc >> 8) ^ CRC_TABLE[(crc ^ bytes[offset]) & 0xff];
  }
  return crc;
}

/** After a loss of power, a file can end in storage that was allocated but never written. */
function removePadding(data: Uint8Array): Uint8Array {
  const end = data.findLastIndex(byte => byte !== 0x00 && byte !== 0xff) + 1;
  return data.length - end >= MIN_PADDING_BYTES ? data.subarray(0, end) : data;
}

/** Verifies the size and the checksum. Throws `ImportError` for another format. */
export function* readFrame(bytes: Uint8Array): Task<FitFrame> {
  if (!FIT_FORMAT.matchesContent(bytes)) {
    throw new ImportError('wrongFormat', {format: 'FIT'});
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [headerSize] = bytes;
  const crcOffset = headerSize + view.getUint32(DATA_SIZE_OFFSET, true);
  const header = bytes.subarray(0, headerSize);
  if (crcOffset + CRC_BYTES > bytes.length) {
    return {header, data: bytes.subarray(headerSize), defect: 'truncated'};
  }
  const crc = yield* calculateCrc(bytes.subarray(0, crcOffset));
  if (crc !== view.getUint16(crcOffset, true)) {
    return {
      header,
      data: removePadding(bytes.subarray(headerSize)),
      defect: 'damaged',
    };
  }
  return {header, data: bytes.subarray(headerSize, crcOffset)};
}

/** Returns a file without a checksum. */
export function writeFrame({header, data}: FitFrame): ArrayBuffer {
  const {buffer} = concatenateBytes([header, data]);
  new DataView(buffer).setUint32(DATA_SIZE_OFFSET, data.length, true);
  return buffer;
}
