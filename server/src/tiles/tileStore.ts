import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {OfflinePart} from '../../../contract/offlineMaps';
import type {TileAddress} from '../../../contract/tiles';
import type {Region} from '../region/regionRepository';
import {WorkerPool} from '../region/workerPool';
import type {RenderTasks} from './renderWorker';
import {getCachedTilePath} from './tileFiles';
import {METATILE_SIZE, createSquareRange, getBlock} from './tileGrid';

/** Reads tiles from the region's disk cache, and renders those that are missing. */
export class TileStore {
  private readonly workers: WorkerPool<RenderTasks>;
  private readonly pendingRenders = new Map<string, Promise<void>>();

  constructor(maxWorkerCount: number, shutdownSignal: AbortSignal) {
    this.workers = new WorkerPool({
      scriptPath: path.join(__dirname, 'renderWorker.ts'),
      maxWorkerCount,
      shutdownSignal,
    });
  }

  readTile(region: Region, tile: TileAddress): Promise<Buffer> {
    const filePath = getCachedTilePath(region, tile);
    return readFile(filePath).catch(async error => {
      if (error.code !== 'ENOENT') {
        throw error;
      }
      const block = getBlock(
        createSquareRange(tile.zoom, tile.x, tile.y, 1),
        METATILE_SIZE,
      );
      await this.renderMetatile(region, {theme: tile.theme, ...block});
      return readFile(filePath);
    });
  }

  /** Renders `tile` alone, which is quicker than its metatile, and does not cache it. */
  measureTileBytes(region: Region, tile: TileAddress): Promise<number> {
    return this.workers.runTask('measureTileBytes', region, tile);
  }

  private renderMetatile(region: Region, metatile: OfflinePart): Promise<void> {
    const key = JSON.stringify([region.directory, metatile]);
    const render =
      this.pendingRenders.get(key) ??
      this.workers
        .runTask('renderMetatile', region, metatile)
        .finally(() => this.pendingRenders.delete(key));
    this.pendingRenders.set(key, render);
    return render;
  }
}
