import {access, mkdir, writeFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import compact from 'lodash/compact';
import range from 'lodash/range';
import startCase from 'lodash/startCase';
import createLimiter from 'p-limit';
import {MAP_THEMES, MIN_TILE_ZOOM} from '../../../contract/tiles';
import type {Region} from '../region/regionRepository';
import {WorkerPool} from '../region/workerPool';
import {LAYER_DIRECTORY} from '../tiles/mapLayers';
import {METATILE_SIZE, getTileRange, splitRange} from '../tiles/tileGrid';
import {TileStore} from '../tiles/tileStore';
import {DESCRIPTION_FILE_NAME} from './activateRegion';
import {buildGraph} from './buildGraph';
import type {ImportTasks} from './importWorker';
import type {RegionSource} from './regionSource';

/** Up to this zoom, a metatile of a large region takes too long to render on request. */
const MAX_PRERENDERED_ZOOM = 10;

export type StepListener = (description: string) => void;

/** Turns "andorra-latest.osm.pbf" into "Andorra". */
function getRegionName(extractPath: string): string {
  return startCase(
    path.basename(extractPath).replace(/(-latest|-\d+)?\..*$/, ''),
  );
}

async function renderOverview(
  region: Region,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const tileStore = new TileStore(availableParallelism(), shutdownSignal);
  const limitConcurrency = createLimiter(availableParallelism());
  const tiles = range(MIN_TILE_ZOOM, MAX_PRERENDERED_ZOOM + 1)
    .flatMap(zoom => splitRange(getTileRange(region.bbox, zoom), METATILE_SIZE))
    .flatMap(({zoom, minX, minY}) =>
      MAP_THEMES.map(theme => ({theme, zoom, x: minX, y: minY})),
    );
  await Promise.all(
    tiles.map(tile => limitConcurrency(() => tileStore.readTile(region, tile))),
  );
}

/** Writes a region's files into `directory`, which may be moved before it is activated. */
export async function buildRegion(
  source: RegionSource,
  directory: string,
  onStep: StepListener,
): Promise<void> {
  const {extractPath, elevationDirectory} = source;
  await Promise.all(
    compact(Object.values(source)).map(filePath => access(filePath)),
  );
  await mkdir(path.join(directory, LAYER_DIRECTORY), {recursive: true});
  const shutdown = new AbortController();
  const worker = new WorkerPool<ImportTasks>({
    scriptPath: path.join(__dirname, 'importWorker.ts'),
    maxWorkerCount: 1,
    shutdownSignal: shutdown.signal,
  });
  try {
    onStep('Reading map features and places');
    const description = {
      name: getRegionName(extractPath),
      hasElevation: elevationDirectory !== undefined,
      ...(await worker.runTask('importFeatures', source, directory)),
    };
    const region = {...description, directory};
    if (elevationDirectory !== undefined) {
      onStep('Reading elevation');
      await worker.runTask('importElevation', elevationDirectory, region);
    }
    onStep('Building the routing graph');
    await buildGraph(extractPath, directory);
    onStep('Rendering overview tiles');
    await renderOverview(region, shutdown.signal);
    await writeFile(
      path.join(directory, DESCRIPTION_FILE_NAME),
      JSON.stringify(description),
    );
  } finally {
    shutdown.abort();
  }
}
