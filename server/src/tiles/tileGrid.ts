import {SphericalMercator} from '@mapbox/sphericalmercator';
import range from 'lodash/range';
import type {BoundingBox} from '../../../contract/geo';
import type {OfflinePart} from '../../../contract/offlineMaps';
import {joinBoundingBoxes} from '../region/geometry';

/** A rectangle of tiles with inclusive bounds. It is empty if a minimum exceeds its maximum. */
export type TileRange = Omit<OfflinePart, 'theme'>;

/** Tiles are rendered in squares of this many per side, which share their queries and labels. */
export const METATILE_SIZE = 4;

const MERCATOR = new SphericalMercator();

export function getTileRange(bbox: BoundingBox, zoom: number): TileRange {
  return {zoom, ...MERCATOR.xyz(bbox, zoom)};
}

/** `900913` is Web Mercator in meters. */
export function getRangeExtent(
  {zoom, minX, minY, maxX, maxY}: TileRange,
  projection: 'WGS84' | '900913',
): BoundingBox {
  return joinBoundingBoxes(
    MERCATOR.bbox(minX, minY, zoom, false, projection),
    MERCATOR.bbox(maxX, maxY, zoom, false, projection),
  );
}

export function countTiles({minX, minY, maxX, maxY}: TileRange): number {
  return Math.max(0, maxX - minX + 1) * Math.max(0, maxY - minY + 1);
}

export function createSquareRange(
  zoom: number,
  minX: number,
  minY: number,
  size: number,
): TileRange {
  return {zoom, minX, minY, maxX: minX + size - 1, maxY: minY + size - 1};
}

function intersectRanges(first: TileRange, second: TileRange): TileRange {
  return {
    zoom: first.zoom,
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

export function clipRange(tileRange: TileRange, bbox: BoundingBox): TileRange {
  return intersectRanges(tileRange, getTileRange(bbox, tileRange.zoom));
}

/** Returns the square of an aligned grid that contains the first tile of `tileRange`. */
export function getBlock(
  {zoom, minX, minY}: TileRange,
  size: number,
): TileRange {
  return createSquareRange(
    zoom,
    minX - (minX % size),
    minY - (minY % size),
    size,
  );
}

/** Cuts `tileRange` along a grid of `size` × `size` tiles. */
export function splitRange(tileRange: TileRange, size: number): TileRange[] {
  const {zoom, minX, minY} = getBlock(tileRange, size);
  return range(minX, tileRange.maxX + 1, size)
    .flatMap(x =>
      range(minY, tileRange.maxY + 1, size).map(y =>
        createSquareRange(zoom, x, y, size),
      ),
    )
    .map(block => intersectRanges(block, tileRange))
    .filter(subrange => countTiles(subrange) > 0);
}
