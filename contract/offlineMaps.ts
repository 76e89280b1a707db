// Both requests need a session with the `offlineMaps` entitlement.
import {type InferType, array, object, string} from 'yup';
import {type BoundingBox, boundingBoxSchema, polylineSchema} from './geo';
import {MAP_THEMES, type MapTheme, type TileAddress} from './tiles';

/** POST `OfflineManifestRequest`, returns `OfflineManifest`. */
export const OFFLINE_MANIFEST_PATH = '/offline/manifest';

export const MAX_OFFLINE_AREA_BYTES = 500 * 1024 * 1024;
/** An area holds every zoom from `MIN_TILE_ZOOM` up to this one. */
export const MAX_OFFLINE_ZOOM = 16;
/** Tiles per side. */
export const MAX_PART_SIZE = 8;

export const offlineManifestRequestSchema = object({
  themes: array(string().oneOf(MAP_THEMES).required())
    .min(1)
    .max(MAP_THEMES.length)
    .required(),
  /** A route: its surroundings at low zoom, and a corridor along it at high zoom. */
  polyline: polylineSchema,
  /** A rectangle, at every zoom. */
  bbox: boundingBoxSchema,
}).test(
  'area',
  'exactly one of polyline and bbox is required',
  ({polyline, bbox}) => (polyline === undefined) !== (bbox === undefined),
);

export type OfflineManifestRequest = InferType<
  typeof offlineManifestRequestSchema
>;

/** A rectangle of at most `MAX_PART_SIZE` tiles per side. The bounds are inclusive. */
export interface OfflinePart {
  theme: MapTheme;
  zoom: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface OfflineManifest {
  /** The requested area with its margin, cut to the region. */
  bbox: BoundingBox;
  /** False if some of the requested area lies outside the region. */
  isComplete: boolean;
  estimatedSizeBytes: number;
  tileCount: number;
  /** In ascending order of zoom. No two parts share a tile. */
  parts: OfflinePart[];
}

/** GET returns an uncompressed tar of the part's tiles, named by `getTileFileName`. */
export function getOfflinePartPath(part: OfflinePart): string {
  const {theme, zoom, minX, minY, maxX, maxY} = part;
  return `/offline/parts/${theme}/${zoom}/${minX}-${maxX}/${minY}-${maxY}.tar`;
}

export function listPartTiles(part: OfflinePart): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let x = part.minX; x <= part.maxX; x++) {
    for (let y = part.minY; y <= part.maxY; y++) {
      tiles.push({theme: part.theme, zoom: part.zoom, x, y});
    }
  }
  return tiles;
}
