import {mkdirSync, readdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import memoize from 'lodash/memoize';
import workerpool from 'workerpool';
import {type OfflinePart, listPartTiles} from '../../../contract/offlineMaps';
import {TILE_SIZE_PX, type TileAddress} from '../../../contract/tiles';
import type {Region} from '../region/regionRepository';
import {LAYER_DIRECTORY} from './mapLayers';
import {type MapnikImage, loadMapnik} from './mapnik';
import {createMapStyle} from './style/createMapStyle';
import {getCachedTilePath} from './tileFiles';
import {clipRange, createSquareRange, getRangeExtent} from './tileGrid';

const PIXELS_PER_POINT = 2;
/** An opaque PNG with a palette of 128 colors. */
const TILE_FORMAT = 'png8:t=0:c=128';

/** The garbage collector does not see an image's native memory, so each size is allocated once. */
const getImage = memoize(
  (sizePx: number) => new (loadMapnik().Image)(sizePx, sizePx),
);

async function renderSquare(
  region: Region,
  square: OfflinePart,
): Promise<MapnikImage> {
  const base = path.join(region.directory, LAYER_DIRECTORY);
  const sizePx = (square.maxX - square.minX + 1) * TILE_SIZE_PX;
  const map = new (loadMapnik().Map)(sizePx, sizePx);
  map.fromStringSync(
    createMapStyle(square.theme, square.zoom, readdirSync(base)),
    {base, strict: true},
  );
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
      // A view's encodeSync would encode the whole image.
      const png = await promisify(view.encode).call(view, TILE_FORMAT);
      writeTile(getCachedTilePath(region, tile), png);
    }
  },

  async measureTileBytes(
    region: Region,
    {theme, zoom, x, y}: TileAddress,
  ): Promise<number> {
    const image = await renderSquare(region, {
      theme,
      ...createSquareRange(zoom, x, y, 1),
    });
    return image.encodeSync(TILE_FORMAT).length;
  },
};

export type RenderTasks = typeof TASKS;

workerpool.worker(TASKS);
