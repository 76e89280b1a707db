import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import {
  listPartTiles,
  MAX_OFFLINE_AREA_BYTES,
  MAX_OFFLINE_ZOOM,
  MAX_PART_SIZE,
  type OfflineManifest,
  type OfflineManifestRequest,
  type OfflinePart,
} from '../../../contract/offlineMaps';
import {createGeoError} from '../region/geoError';
import {
  type Position,
  assertLengthLimit,
  containsPosition,
  decodeLine,
  joinBoundingBoxes,
} from '../region/geometry';
import {
  type Region,
  createOutsideRegionError,
} from '../region/regionRepository';
import {countTiles, getRangeExtent, splitRange} from '../tiles/tileGrid';
import type {TileStore} from '../tiles/tileStore';
import {listCorridorRanges, listRectangleRanges} from './areaRanges';

const SAMPLE_TILE_COUNT = 32;
/** Even a blank tile occupies a block of the phone's file system. */
const MIN_TILE_BYTES = 4096;

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_OFFLINE_AREA_BYTES) {
    throw createGeoError(
      'areaTooLarge',
      `An area must be at most ${MAX_OFFLINE_AREA_BYTES} bytes, estimated ${sizeBytes}`,
    );
  }
}

/** Renders evenly spaced tiles, so each zoom and each stretch counts by its share. */
async function estimateSizeBytes(
  tileStore: TileStore,
  region: Region,
  parts: OfflinePart[],
): Promise<number> {
  const tiles = parts.flatMap(listPartTiles);
  const sizesBytes = await Promise.all(
    times(SAMPLE_TILE_COUNT, index =>
      tileStore.measureTileBytes(
        region,
        tiles[Math.floor(((index + 0.5) * tiles.length) / SAMPLE_TILE_COUNT)],
      ),
    ),
  );
  return Math.round(mean(sizesBytes) * tiles.length);
}

export async function createManifest(
  tileStore: TileStore,
  region: Region,
  {themes, bbox, polyline = ''}: OfflineManifestRequest,
): Promise<OfflineManifest> {
  const line = decodeLine(polyline);
  assertLengthLimit(line);
  const ranges = bbox
    ? listRectangleRanges(bbox, region.bbox)
    : listCorridorRanges(line, region.bbox);
  const tileCount = sumBy(ranges, countTiles) * uniq(themes).length;
  if (tileCount === 0) {
    throw createOutsideRegionError(region, bbox ? 'bbox' : 'polyline');
  }
  assertSizeLimit(tileCount * MIN_TILE_BYTES);

  const parts = ranges
    .flatMap(tileRange => splitRange(tileRange, MAX_PART_SIZE))
    .flatMap(tileRange => uniq(themes).map(theme => ({theme, ...tileRange})));
  const estimatedSizeBytes = await estimateSizeBytes(tileStore, region, parts);
  assertSizeLimit(estimatedSizeBytes);

  const outline: Position[] = bbox
    ? [
        [bbox[0], bbox[1]],
        [bbox[2], bbox[3]],
      ]
    : line;
  return {
    bbox: ranges
      .filter(({zoom}) => zoom === MAX_OFFLINE_ZOOM)
      .map(tileRange => getRangeExtent(tileRange, 'WGS84'))
      .reduce(joinBoundingBoxes),
    isComplete: outline.every(position =>
      containsPosition(region.bbox, position),
    ),
    estimatedSizeBytes,
    tileCount,
    parts,
  };
}
