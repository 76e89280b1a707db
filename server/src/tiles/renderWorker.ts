import {mkdirSync, readdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import memoize from 'lodash/memoize';
import workerpool from 'workerpool';
import {type OfflinePart, listPartTiles} from '../../../contract/offlineMaps';
import {TILE_SIZE_PX, type TileAddress} from '../../../contract/tiles';
import type {Region} from '../region/regionRepository';
import {encodeTile} from './encodeTile';
import {LAYER_DIRECTORY} from './mapLayers';
import {type MapnikImage, type MapnikMap, loadMapnik} from './mapnik';
import {createMapStyle} from './style/createMapStyle';
import {getCachedTilePath} from './tileFiles';
import {clipRange, createSquareRange, getRangeExtent} from './tileGrid';

const PIXELS_PER_POINT = 2;

interface MapOptions extends Pick<TileAddress, 'theme' | 'zoom'> {
  regionDirectory: string;
  sizePx: number;
}

/** The garbage collector does not see an image's native memory, so each size is allocated once. */
const getImage = memoize(
  (sizePx: number) => new (loadMapnik().Image)(sizePx, sizePx),
);

function createMap({
  regionDirectory,
  theme,
  zoom,
  sizePx,
}: MapOptions): MapnikMap {
  const layerDirectory = path.join(regionDirectory, LAYER_DIRECTORY);
  const map = new (loadMapnik().Map)(sizePx, sizePx);
  map.fromStringSync(createMapStyle(theme, zoom, readdirSync(layerDirectory)), {
    base: layerDirectory,
    strict: true,
  });
  return map;
}

/** A worker runs one task at a time, so its renders can share a map. */
const getMap = memoize(createMap, options => JSON.stringify(options));

async function renderSquare(
  region: Region,
  square: OfflinePart,
): Promise<MapnikImage> {
  const {theme, zoom, minX, maxX} = square;
  const sizePx = (maxX - minX + 1) * TILE_SIZE_PX;
  const map = getMap({regionDirectory: region.directory, theme, zoom, sizePx});
  map.extent = getRangeExtent(square, '900913');
  const image = getImage(sizePx);
  await promisify(map.render).call(map, image, {scale: PIXELS_PER_POINT});
  return image;
}

/** The rename keeps another process from reading a partial file. */
function writeTile(filePath: string, png: Buffer): void {
  const temporaryPath = `${filePath}.${process.pid}`;
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(temporaryPath, png);
  renameSync(temporaryPath, filePath);
}

const TASKS = {
  /** Writes those of the metatile's tiles that lie in the region to the cache. */
  async renderMetatile(region: Region, metatile: OfflinePart): Promise<void> {
    const image = await renderSquare(region, metatile);
    for (const tile of listPartTiles({
      ...metatile,
      ...clipRange(metatile, region.bbox),
    })) {
      const view = image.view(
        (tile.x - metatile.minX) * TILE_SIZE_PX,
        (tile.y - metatile.minY) * TILE_SIZE_PX,
        TILE_SIZE_PX,
        TILE_SIZE_PX,
      );
      writeTile(getCachedTilePath(region, tile), await encodeTile(view, tile));
    }
  },

  async measureTileBytes(region: Region, tile: TileAddress): Promise<number> {
    const image = await renderSquare(region, {
      theme: tile.theme,
      ...createSquareRange(tile.zoom, tile.x, tile.y, 1),
    });
    return (await encodeTile(image, tile)).length;
  },
};

export type RenderTasks = typeof TASKS;

workerpool.worker(TASKS);
