import {Router} from 'express';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import {
  enforceRateLimit,
  getNetworkPrefix,
  limitByIpAddress,
  type RateLimit,
} from '../http/rateLimit';
import {getRegion} from '../region/regionRepository';
import {clipRange, countTiles, createSquareRange} from './tileGrid';
import {tileSchema} from './tileSchemas';
import {TileStore} from './tileStore';

const RENDER_WORKER_COUNT = 2;
const CACHE_DURATION_S = 24 * 3600;
/** A screen takes about 30 tiles, and the phones of a mobile network share addresses. */
const TILES_PER_IP_ADDRESS: RateLimit = {
  name: 'tilesPerIpAddress',
  maxRequestCount: 15_000,
  windowS: 300,
};
/** Rendering costs far more than reading a file. */
const UNCACHED_TILES_PER_IP_ADDRESS: RateLimit = {
  name: 'uncachedTilesPerIpAddress',
  maxRequestCount: 1500,
  windowS: 300,
};

export function createTileRouter(dependencies: ServerDependencies): Router {
  const {database, shutdownSignal} = dependencies;
  const tileStore = new TileStore(RENDER_WORKER_COUNT, shutdownSignal);

  return Router().get(
    '/tiles/:theme/:zoom/:x/:y.png',
    limitByIpAddress(dependencies, TILES_PER_IP_ADDRESS),
    async (request, response) => {
      const tile = parseInput(tileSchema, request.params);
      const region = await getRegion(database);
      const tileRange = createSquareRange(tile.zoom, tile.x, tile.y, 1);
      if (countTiles(clipRange(tileRange, region.bbox)) === 0) {
        throw new ApiError(
          404,
          'outsideRegion',
          `The tile is outside the region ${region.name}`,
        );
      }
      if (!tileStore.isCached(region, tile)) {
        await enforceRateLimit(
          dependencies,
          UNCACHED_TILES_PER_IP_ADDRESS,
          getNetworkPrefix(request.ip),
        );
      }
      const png = await tileStore.readTile(region, tile);
      response
        .set('Cache-Control', `public, max-age=${CACHE_DURATION_S}`)
        .type('png')
        .send(png);
    },
  );
}
