// Field positions are those of the POSIX ustar header.
const BLOCK_SIZE = 512;
const NAME_FIELD = {start: 0, end: 100};
const SIZE_FIELD = {start: 124, end: 136};

function readField(
  header: Uint8Array,
  {start, end}: {start: number; end: number},
): string {
  return String.fromCharCode(...header.subarray(start, end)).split('\0')[0];
}

/** Returns the content of each entry by name, as views into `archive`. */
export function readTarEntries(archive: Uint8Array): Map<string, Uint8Array> {
  const entries = new Map<string, Uint8Array>();
  let offset = 0;
  // An archive ends with blocks of zeros.
  while (offset < archive.length && archive[offset] !== 0) {
    const contentOffset = offset + BLOCK_SIZE;
    const header = archive.subarray(offset, contentOffset);
    const size = parseInt(readField(header, SIZE_FIELD), 8);
    if (!(size >= 0 && contentOffset + size <= archive.length)) {
      throw new RangeError(
        `The entry at offset ${offset} with size ${size} must lie within ${archive.length} bytes`,
      );
    }
    entries.set(
      readField(header, NAME_FIELD),
      archive.subarray(contentOffset, contentOffset + size),
    );
    offset = contentOffset + Math.ceil(size / BLOCK_SIZE) * BLOCK_SIZE;
  }
  return entries;
}
