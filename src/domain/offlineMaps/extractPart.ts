import sumBy from 'lodash/sumBy';
import {listPartTiles, type OfflinePart} from '../../../contract/offlineMaps';
import {getTileFileName} from '../../../contract/tiles';
import {readTarEntries} from '../formats/tar';

const FILE_NAME_PATTERN = /^[a-z]+\/\d+\/\d+\/\d+\.png$/;

export interface PartContent {
  part: OfflinePart;
  /** Each `name` is a relative path that cannot leave its directory. */
  files: {name: string; bytes: Uint8Array}[];
  sizeBytes: number;
}

/**
 * Returns every tile of `part`, and ignores other entries of `archive`. Errors
 * give an index, because a tile's name would put a position in the log.
 */
export function extractPart(
  part: OfflinePart,
  archive: Uint8Array,
): PartContent {
  const entries = readTarEntries(archive);
  const files = listPartTiles(part).map((tile, index) => {
    const name = getTileFileName(tile);
    // `part` comes from the network, like the archive.
    if (!FILE_NAME_PATTERN.test(name)) {
      throw new RangeError(
        `The name of the tile at index ${index} must match ${FILE_NAME_PATTERN}`,
      );
    }
    const bytes = entries.get(name);
    if (bytes === undefined) {
      throw new RangeError(
        `archive has no entry for the tile at index ${index}`,
      );
    }
    return {name, bytes};
  });
  return {part, files, sizeBytes: sumBy(files, file => file.bytes.length)};
}
