import chunk from 'lodash/chunk';
import {
  MAX_OFFLINE_AREA_BYTES,
  type OfflinePart,
} from '../../../contract/offlineMaps';
import {
  extractPart,
  type PartContent,
} from '../../domain/offlineMaps/extractPart';
import {
  type DownloadFailure,
  type OfflineArea,
} from '../../domain/offlineMaps/offlineArea';
import {BYTES_PER_MB} from '../../domain/units';
import {BackendError} from '../../services/backendError';
import {
  classifyRequestFailure,
  fetchPartArchive,
} from '../../services/offlineMaps.api';
import type {TileStore} from '../../storage/tileStore';
import type {ControllerContext} from '../controllerContext';
import {saveArea} from './saveArea';

const CONCURRENT_REQUEST_COUNT = 4;

class DownloadError extends Error {
  constructor(readonly failure: DownloadFailure) {
    super(`The download stopped with failure ${failure}`);
  }
}

/** One attempt to download the parts that an area still lacks. */
export class AreaDownload {
  readonly areaId: string;
  /** Resolves when the area is ready, has failed or was canceled. It never rejects. */
  readonly completion: Promise<void>;
  private readonly cancellation = new AbortController();

  constructor(
    private readonly context: ControllerContext,
    private readonly tiles: TileStore,
    private area: OfflineArea,
  ) {
    this.areaId = area.id;
    this.completion = this.downloadParts().catch(error =>
      this.handleError(error),
    );
  }

  /** Resolves once nothing more will be written. */
  cancelDownload(): Promise<void> {
    this.cancellation.abort();
    return this.completion;
  }

  private async downloadParts(): Promise<void> {
    const {device, repositories} = this.context;
    await this.updateArea({state: 'downloading'});
    const parts = await repositories.offlineAreas.listParts(this.areaId);
    const missingParts = parts.slice(this.area.storedPartCount);
    for (const batch of chunk(missingParts, CONCURRENT_REQUEST_COUNT)) {
      for (const content of await Promise.all(
        batch.map(part => this.fetchPart(part)),
      )) {
        if (this.cancellation.signal.aborted) {
          return;
        }
        await this.storePart(content);
      }
    }
    await this.updateArea({
      state: 'ready',
      downloadedAt: new Date(device.clock.getTimeMs()).toISOString(),
    });
  }

  private async fetchPart(part: OfflinePart): Promise<PartContent> {
    const {backend, device} = this.context;
    try {
      return extractPart(
        part,
        await fetchPartArchive(backend, part, this.cancellation.signal),
      );
    } catch (error) {
      if (!(error instanceof BackendError)) {
        device.logger.logError('Extracting an offline part failed', error);
      }
      throw new DownloadError(classifyRequestFailure(error));
    }
  }

  private async storePart(content: PartContent): Promise<void> {
    const sizeBytes = this.area.sizeMb * BYTES_PER_MB + content.sizeBytes;
    if (sizeBytes > MAX_OFFLINE_AREA_BYTES) {
      throw new DownloadError('tooLarge');
    }
    if (!(await this.tiles.hasSpaceFor(content))) {
      throw new DownloadError('storage');
    }
    await this.tiles.writePart(this.areaId, content);
    await this.updateArea({
      sizeMb: sizeBytes / BYTES_PER_MB,
      storedPartCount: this.area.storedPartCount + 1,
      storedTileCount: this.area.storedTileCount + content.files.length,
    });
  }

  private async handleError(error: unknown): Promise<void> {
    if (this.cancellation.signal.aborted) {
      return;
    }
    // Stops the other requests of the batch.
    this.cancellation.abort();
    if (error instanceof DownloadError) {
      await this.updateArea({state: 'failed', failure: error.failure});
    } else {
      this.context.device.logger.logError(
        'Storing an offline part failed',
        error,
      );
      await this.updateArea({state: 'failed', failure: 'storage'});
    }
  }

  private updateArea(changes: Partial<OfflineArea>): Promise<void> {
    this.area = {...this.area, ...changes};
    return saveArea(this.context, this.area);
  }
}
