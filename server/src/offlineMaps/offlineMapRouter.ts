import {availableParallelism} from 'node:os';
import {buffer} from 'node:stream/consumers';
import {Router} from 'express';
import {pack as createArchive} from 'tar-stream';
import {number} from 'yup';
import {
  listPartTiles,
  MAX_OFFLINE_ZOOM,
  MAX_PART_SIZE,
  OFFLINE_MANIFEST_PATH,
  offlineManifestRequestSchema,
  type OfflinePart,
} from '../../../contract/offlineMaps';
import {MIN_TILE_ZOOM, getTileFileName} from '../../../contract/tiles';
import {limitByAccount, requireAccount} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/parseInput';
import type {RateLimit} from '../http/rateLimit';
import {
  type Region,
  createOutsideRegionError,
  getRegion,
} from '../region/regionRepository';
import {clipRange} from '../tiles/tileGrid';
import {tileIndexSchema, tileSchema} from '../tiles/tileSchemas';
import {TileStore} from '../tiles/tileStore';
import {createManifest} from './createManifest';

const PART_PATH = '/offline/parts/:theme/:zoom/:minX-:maxX/:minY-:maxY.tar';
/** Each estimate renders its sample tiles on one shared worker. */
const MANIFESTS_PER_ACCOUNT: RateLimit = {
  name: 'manifestsPerAccount',
  maxRequestCount: 120,
  windowS: 600,
};
/** About one route corridor of `MAX_OFFLINE_AREA_BYTES`. */
const PARTS_PER_ACCOUNT: RateLimit = {
  name: 'partsPerAccount',
  maxRequestCount: 3000,
  windowS: 600,
};

const partSchema = tileSchema
  .pick(['theme'])
  .shape({
    zoom: number()
      .integer()
      .min(MIN_TILE_ZOOM)
      .max(MAX_OFFLINE_ZOOM)
      .required(),
    minX: tileIndexSchema,
    minY: tileIndexSchema,
    maxX: tileIndexSchema,
    maxY: tileIndexSchema,
  })
  .test(
    'size',
    `A part must have 1 to ${MAX_PART_SIZE} tiles per side`,
    ({minX, minY, maxX, maxY}) =>
      [maxX - minX, maxY - minY].every(
        span => span >= 0 && span < MAX_PART_SIZE,
      ),
  );

async function packPart(
  tileStore: TileStore,
  region: Region,
  part: OfflinePart,
): Promise<Buffer> {
  const tiles = listPartTiles({...part, ...clipRange(part, region.bbox)});
  if (tiles.length === 0) {
    throw createOutsideRegionError(region, 'The part');
  }
  const pngs = await Promise.all(
    tiles.map(tile => tileStore.readTile(region, tile)),
  );
  const archive = createArchive();
  tiles.forEach((tile, index) =>
    archive.entry({name: getTileFileName(tile)}, pngs[index]),
  );
  archive.finalize();
  return buffer(archive);
}

export function createOfflineMapRouter(
  dependencies: ServerDependencies,
): Router {
  const {database, shutdownSignal} = dependencies;
  const router = Router();
  const authenticate = requireAccount(dependencies, 'offlineMaps');
  // Downloads have their own workers, so they delay neither an estimate nor the map on screen.
  // They leave one core to the rest of the API.
  const downloadStore = new TileStore(
    Math.max(1, availableParallelism() - 1),
    shutdownSignal,
  );
  const estimateStore = new TileStore(1, shutdownSignal);

  router.post(
    OFFLINE_MANIFEST_PATH,
    authenticate,
    limitByAccount(dependencies, MANIFESTS_PER_ACCOUNT),
    async (request, response) => {
      const area = parseInput(offlineManifestRequestSchema, request.body);
      response.json(
        await createManifest(estimateStore, await getRegion(database), area),
      );
    },
  );

  router.get(
    PART_PATH,
    authenticate,
    limitByAccount(dependencies, PARTS_PER_ACCOUNT),
    async (request, response) => {
      const part = parseInput(partSchema, request.params);
      response
        .type('tar')
        .send(await packPart(downloadStore, await getRegion(database), part));
    },
  );

  return router;
}
