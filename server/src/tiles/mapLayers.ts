// What the import writes and the style reads.
import type {BoundingBox} from '../../../contract/geo';

export const LAYER_DIRECTORY = 'layers';

/** Features are split by the zoom at which they appear, so that a low zoom parses few of them. */
export type LayerName =
  | 'sea'
  | 'largeLand'
  | 'smallLand'
  | 'largeWater'
  | 'smallWater'
  | 'rivers'
  | 'streams'
  | 'buildings'
  | 'railways'
  | 'mainRoads'
  | 'streets'
  | 'paths'
  | 'labels';

export type LandKind =
  'farmland' | 'urban' | 'grass' | 'rock' | 'park' | 'forest' | 'glacier';

export type RoadKind =
  | 'motorway'
  | 'primary'
  | 'secondary'
  | 'street'
  | 'service'
  | 'cycleway'
  | 'track'
  | 'path';

export function getLayerFileName(name: LayerName): string {
  return `${name}.geojson`;
}

/** Elevation and hillshade files are named by their southwest corner: N46E010. */
export function parseSquareDegree(fileName: string): BoundingBox {
  const name = fileName.toUpperCase();
  const south = Number(name.slice(1, 3)) * (name[0] === 'S' ? -1 : 1);
  const west = Number(name.slice(4, 7)) * (name[3] === 'W' ? -1 : 1);
  return [west, south, west + 1, south + 1];
}
