/* eslint-disable no-bitwise -- The field packs two values of 12 bits. */
import type {FileRecord} from '../activity/fileActivity';

const SPEED_SCALE = 100;
const DISTANCE_SCALE = 16;
const ROLLOVER_M = 2 ** 12 / DISTANCE_SCALE;

/** Reads `compressed_speed_distance`, which footpod watches write. The parser returns a byte of 0xff as null. */
export function unpackSpeedAndDistance(
  bytes: (number | null)[],
  previousDistanceM: number,
): Pick<FileRecord, 'speedMs' | 'distanceM'> {
  if (bytes.every(byte => byte === null)) {
    return {};
  }
  const [low, middle, high] = bytes.map(byte => byte ?? 0xff);
  const counterM = ((high << 4) | (middle >> 4)) / DISTANCE_SCALE;
  const rolloverCount = Math.ceil((previousDistanceM - counterM) / ROLLOVER_M);
  return {
    speedMs: (((middle & 0x0f) << 8) | low) / SPEED_SCALE,
    distanceM: rolloverCount * ROLLOVER_M + counterM,
  };
}
