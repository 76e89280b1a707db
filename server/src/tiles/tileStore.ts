import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {TileAddress} from '../../../contract/tiles';
import type {Region} from '../region/regionRepository';
import {WorkerPool} from '../region/workerPool';
import {SingleFlight} from '../singleFlight';
import type {RenderTasks} from './renderWorker';
import {getCachedTilePath} from './tileFiles';
import {METATILE_SIZE, createSquareRange, getBlock} from './tileGrid';

/** Reads tiles from the region's disk cache, and renders those that are missing. */
export class TileStore {
  private readonly workers: WorkerPool<RenderTasks>;
  private readonly renders = new SingleFlight<void>();

  constructor(maxWorkerCount: number, shutdownSignal: AbortSignal) {
    this.workers = new WorkerPool({
      scriptPath: path.join(__dirname, 'renderWorker.ts'),
      maxWorkerCount,
      shutdownSignal,
    });
  }

  isCached(region: Region, tile: TileAddress): boolean {
    return existsSync(getCachedTilePath(region, tile));
  }

  async readTile(region: Region, tile: TileAddress): Promise<Buffer> {
    if (!this.isCached(region, tile)) {
      await this.renderMetatile(region, tile);
    }
    return readFile(getCachedTilePath(region, tile));
  }

  /** Renders `tile` alone, which is quicker than its metatile, and does not cache it. */
  measureTileBytes(region: Region, tile: TileAddress): Promise<number> {
    return this.workers.runTask('measureTileBytes', region, tile);
  }

  private renderMetatile(
    region: Region,
    {theme, zoom, x, y}: TileAddress,
  ): Promise<void> {
    const metatile = {
      theme,
      ...getBlock(createSquareRange(zoom, x, y, 1), METATILE_SIZE),
    };
    return this.renders.runOperation(
      JSON.stringify([region.directory, metatile]),
      () => this.workers.runTask('renderMetatile', region, metatile),
    );
  }
}
