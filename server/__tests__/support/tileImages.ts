import {inflateSync} from 'node:zlib';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

function readChunk(png: Buffer, type: string) {
  const offset = png.indexOf(type) + 4;
  return png.subarray(offset, offset + png.readUInt32BE(offset - 8));
}

export function readPngSize(png: Buffer) {
  const header = readChunk(png, 'IHDR');
  return [header.readUInt32BE(0), header.readUInt32BE(4)];
}

/** Returns the colors of the pixels as `#RRGGBB`. `png` has one chunk of unfiltered 8-bit indexes. */
export function listPngColors(png: Buffer) {
  const [width] = readPngSize(png);
  const palette = readChunk(png, 'PLTE');
  // Each row starts with its filter type.
  const rows = chunk(inflateSync(readChunk(png, 'IDAT')), 1 + width);
  return uniq(rows.flatMap(row => row.slice(1))).map(index =>
    `#${palette.toString('hex', 3 * index, 3 * index + 3)}`.toUpperCase(),
  );
}
