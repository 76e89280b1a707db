import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import type {BoundingBox} from '../../../contract/geo';
import {MAX_OFFLINE_ZOOM, MAX_PART_SIZE} from '../../../contract/offlineMaps';
import {MIN_TILE_ZOOM} from '../../../contract/tiles';
import {
  type Position,
  containsPosition,
  divideSegment,
  hasOverlap,
} from '../region/geometry';
import {
  type TileRange,
  clipRange,
  createSquareRange,
  getBlock,
  getTileRange,
  splitRange,
} from '../tiles/tileGrid';

/** In tiles at each zoom: enough to fill a rotated screen that is centered on the route. */
const CORRIDOR_RADIUS = 2;
/** Less than one tile at the highest zoom, up to latitude 70. */
const MAX_SAMPLE_SPACING_M = 200;
const OFFLINE_ZOOMS = range(MIN_TILE_ZOOM, MAX_OFFLINE_ZOOM + 1);

function getRangeKey({minX, minY}: TileRange): string {
  return `${minX}/${minY}`;
}

function joinRanges(first: TileRange, second: TileRange): TileRange {
  return {
    zoom: first.zoom,
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

/** Returns the tiles at `MAX_OFFLINE_ZOOM` that `line` crosses inside the region. */
function listRouteTiles(
  line: Position[],
  regionBbox: BoundingBox,
): TileRange[] {
  const tiles = line
    .flatMap((position, index) =>
      divideSegment(
        position,
        line[index + 1] ?? position,
        MAX_SAMPLE_SPACING_M,
      ),
    )
    .filter(position => containsPosition(regionBbox, position))
    .map(position =>
      getTileRange([...position, ...position], MAX_OFFLINE_ZOOM),
    );
  return uniqBy(tiles, getRangeKey);
}

/** Returns disjoint ranges that cover the corridor along the part of `line` inside the region. */
export function listCorridorRanges(
  line: Position[],
  regionBbox: BoundingBox,
): TileRange[] {
  const routeTiles = listRouteTiles(line, regionBbox);
  return OFFLINE_ZOOMS.flatMap(zoom => {
    const getMinIndex = (index: number): number =>
      Math.floor(index / 2 ** (MAX_OFFLINE_ZOOM - zoom)) - CORRIDOR_RADIUS;
    const squares = routeTiles.map(({minX, minY}) =>
      createSquareRange(
        zoom,
        getMinIndex(minX),
        getMinIndex(minY),
        2 * CORRIDOR_RADIUS + 1,
      ),
    );
    const subranges = uniqBy(squares, getRangeKey).flatMap(square =>
      splitRange(clipRange(square, regionBbox), MAX_PART_SIZE),
    );
    const rangesByBlock = groupBy(subranges, subrange =>
      getRangeKey(getBlock(subrange, MAX_PART_SIZE)),
    );
    return Object.values(rangesByBlock).map(ranges =>
      ranges.reduce(joinRanges),
    );
  });
}

/** Returns one range per zoom for the part of `bbox` inside the region. */
export function listRectangleRanges(
  bbox: BoundingBox,
  regionBbox: BoundingBox,
): TileRange[] {
  return hasOverlap(bbox, regionBbox)
    ? OFFLINE_ZOOMS.map(zoom => clipRange(getTileRange(bbox, zoom), regionBbox))
    : [];
}
