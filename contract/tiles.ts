export const MAP_THEMES = ['light', 'dark'] as const;

export type MapTheme = (typeof MAP_THEMES)[number];

/** A tile is drawn for 256 points at twice the density. */
export const TILE_SIZE_PX = 512;
export const MIN_TILE_ZOOM = 6;
export const MAX_TILE_ZOOM = 17;

/** A Web Mercator tile; `y` increases southward. */
export interface TileAddress {
  theme: MapTheme;
  zoom: number;
  x: number;
  y: number;
}

/** The tile's name inside an offline part. */
export function getTileFileName({theme, zoom, x, y}: TileAddress): string {
  return `${theme}/${zoom}/${x}/${y}.png`;
}

/** GET returns a PNG, or 404 outside the region. It needs no account. */
export function getTilePath(tile: TileAddress): string {
  return `/tiles/${getTileFileName(tile)}`;
}
