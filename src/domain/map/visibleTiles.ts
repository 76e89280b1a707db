import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {measurePlaneBounds} from '../geo/projection';
import {
  formatTileKey,
  getParentTile,
  listTilesInBounds,
  type Tile,
} from './tile';
import {
  convertFromScreen,
  listCorners,
  type MapFrame,
  type Viewport,
} from './viewport';
import {OVERSCAN} from './visiblePath';

/** A tile that is enlarged by more levels than this shows nothing recognizable. */
const MAX_OVERZOOM_LEVELS = 5;

/** Returns the URI of a tile's image, if there is one. */
export type TileLocator = (tile: Tile) => string | undefined;

interface TileImage {
  tile: Tile;
  uri: string;
}

export function listVisibleTiles(viewport: Viewport, frame: MapFrame): Tile[] {
  const bounds = measurePlaneBounds(
    listCorners(frame, OVERSCAN).map(corner =>
      convertFromScreen(corner, viewport, frame),
    ),
  );
  return uniqBy(
    listTilesInBounds(bounds, Math.round(viewport.zoom)),
    formatTileKey,
  );
}

function findNearestImage(
  start: Tile,
  locateTile: TileLocator,
): TileImage | undefined {
  const minZoom = Math.max(0, start.zoom - MAX_OVERZOOM_LEVELS);
  for (let tile = start; tile.zoom >= minZoom; tile = getParentTile(tile)) {
    const uri = locateTile(tile);
    if (uri !== undefined) {
      return {tile, uri};
    }
  }
  return undefined;
}

/**
 * Lists the images that cover `tiles`, in drawing order. A missing tile is
 * replaced by an ancestor. The parent level lies underneath, so that the map
 * stays covered while the next zoom level loads.
 */
export function listTileImages(
  tiles: Tile[],
  locateTile: TileLocator,
): TileImage[] {
  const findImages = (targets: Tile[]): TileImage[] =>
    uniqBy(targets, formatTileKey).flatMap(
      tile => findNearestImage(tile, locateTile) ?? [],
    );
  const images = findImages(tiles);
  const backdrops = findImages(images.map(({tile}) => getParentTile(tile)));
  return sortBy(
    uniqBy([...images, ...backdrops], image => formatTileKey(image.tile)),
    image => image.tile.zoom,
  );
}
