import {moveItem} from '../moveItem';
import {
  type DataScreen,
  type DataScreenLayout,
  getMaxTileCount,
  type MetricTile,
  type TileSize,
} from './dataScreen';

/** The one size below large that each uniform layout draws. */
const UNIFORM_SIZES: Partial<Record<DataScreenLayout, TileSize>> = {
  twoColumns: 'm',
  threeColumns: 's',
};

export function getDefaultTileSize(layout: DataScreenLayout): TileSize {
  return UNIFORM_SIZES[layout] ?? 'm';
}

/** A size that a uniform layout cannot draw switches to the mixed layout, so that it takes effect. */
function setTiles(screen: DataScreen, tiles: MetricTile[]): DataScreen {
  const uniformSize = UNIFORM_SIZES[screen.layout];
  const isMixed =
    uniformSize && tiles.some(({size}) => size !== 'l' && size !== uniformSize);
  return {...screen, tiles, layout: isMixed ? 'mixed' : screen.layout};
}

/** A uniform layout resizes every tile that is not large. */
export function setLayout(
  screen: DataScreen,
  layout: DataScreenLayout,
): DataScreen {
  const tiles = screen.tiles.map(tile =>
    tile.size === 'l'
      ? tile
      : {...tile, size: UNIFORM_SIZES[layout] ?? tile.size},
  );
  return {...screen, layout, tiles};
}

/** Does nothing if the screen is full. */
export function addTile(screen: DataScreen, tile: MetricTile): DataScreen {
  return screen.tiles.length < getMaxTileCount(screen)
    ? setTiles(screen, [...screen.tiles, tile])
    : screen;
}

function replaceTile(
  screen: DataScreen,
  tileIndex: number,
  tile: MetricTile,
): DataScreen {
  return setTiles(
    screen,
    screen.tiles.map((current, index) =>
      index === tileIndex ? tile : current,
    ),
  );
}

/** The chosen metric stays even without its sensor, so the tile loses its fallbacks. */
export function setTileMetric(
  screen: DataScreen,
  tileIndex: number,
  metricKey: string,
): DataScreen {
  return replaceTile(screen, tileIndex, {
    metricKey,
    size: screen.tiles[tileIndex].size,
  });
}

export function setTileSize(
  screen: DataScreen,
  tileIndex: number,
  size: TileSize,
): DataScreen {
  return replaceTile(screen, tileIndex, {...screen.tiles[tileIndex], size});
}

export function removeTile(screen: DataScreen, tileIndex: number): DataScreen {
  return setTiles(
    screen,
    screen.tiles.filter((_, index) => index !== tileIndex),
  );
}

export function moveTile(
  screen: DataScreen,
  fromIndex: number,
  toIndex: number,
): DataScreen {
  return setTiles(screen, moveItem(screen.tiles, fromIndex, toIndex));
}
