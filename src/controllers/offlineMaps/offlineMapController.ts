import {v4 as createUuid} from 'uuid';
import type {OfflineManifest} from '../../../contract/offlineMaps';
import {observeStore} from '../../core/observeStore';
import {selectIsSignedIn} from '../../core/slices/account.slice';
import {
  removeOfflineArea,
  selectOfflineAreas,
  setAreaLoadStatus,
  setOfflineArea,
} from '../../core/slices/offlineAreas.slice';
import {
  type AreaDetails,
  createOfflineArea,
  isInterrupted,
  type OfflineArea,
} from '../../domain/offlineMaps/offlineArea';
import {TileStore} from '../../storage/tileStore';
import type {ControllerContext} from '../controllerContext';
import {AreaDownload} from './areaDownload';
import {saveArea} from './saveArea';

/** Downloads offline areas one at a time, and continues after an outage or a restart. */
export class OfflineMapController {
  readonly tiles: TileStore;
  private download?: AreaDownload;
  /** The queue must not start an area while its deletion is being written. */
  private readonly deletingAreaIds = new Set<string>();

  constructor(private readonly context: ControllerContext) {
    const {device, store} = context;
    this.tiles = new TileStore(device.fileSystem);
    const handleConditionChange = (isMet: boolean): void => {
      if (isMet) {
        this.queueAreas(isInterrupted);
      }
    };
    device.connectivity.subscribe(handleConditionChange);
    // iOS ends the requests of an app that it suspends.
    device.appState.subscribe(handleConditionChange);
    observeStore(store, selectIsSignedIn, handleConditionChange);
  }

  /** Call once the session is restored. It never rejects. */
  async restoreAreas(): Promise<void> {
    const {device, repositories, store} = this.context;
    try {
      for (const area of await repositories.offlineAreas.listAreas()) {
        const parts = await repositories.offlineAreas.listParts(area.id);
        this.tiles.registerParts(area.id, parts.slice(0, area.storedPartCount));
        store.dispatch(setOfflineArea(area));
      }
      store.dispatch(setAreaLoadStatus('loaded'));
    } catch (error) {
      device.logger.logError('Reading the offline areas failed', error);
      store.dispatch(setAreaLoadStatus('failed'));
      return;
    }
    this.queueAreas(
      area => area.state === 'downloading' || isInterrupted(area),
    );
    this.purgeDeletedAreas();
  }

  async addArea(
    details: AreaDetails,
    manifest: OfflineManifest,
  ): Promise<void> {
    const area = createOfflineArea(createUuid(), details, manifest);
    await this.context.repositories.offlineAreas.insertArea(
      area,
      manifest.parts,
    );
    this.context.store.dispatch(setOfflineArea(area));
    this.startNextDownload();
  }

  retryArea(areaId: string): void {
    this.queueAreas(area => area.id === areaId && area.state === 'failed');
  }

  /** Also cancels its download. */
  async deleteArea(areaId: string): Promise<void> {
    const {repositories, store} = this.context;
    this.deletingAreaIds.add(areaId);
    try {
      if (this.download?.areaId === areaId) {
        await this.download.cancelDownload();
      }
      await repositories.offlineAreas.deleteArea(areaId);
      store.dispatch(removeOfflineArea(areaId));
    } finally {
      this.deletingAreaIds.delete(areaId);
      // If the deletion failed, the download continues.
      this.queueAreas(
        area => area.id === areaId && area.state === 'downloading',
      );
    }
    await this.purgeDeletedAreas();
  }

  private queueAreas(isIncluded: (area: OfflineArea) => boolean): void {
    for (const area of selectOfflineAreas(this.context.store.getState()).filter(
      isIncluded,
    )) {
      saveArea(this.context, {...area, state: 'queued', failure: undefined});
    }
    this.startNextDownload();
  }

  private startNextDownload(): void {
    const area = selectOfflineAreas(this.context.store.getState()).find(
      ({id, state}) => state === 'queued' && !this.deletingAreaIds.has(id),
    );
    if (area && this.download === undefined) {
      this.download = new AreaDownload(this.context, this.tiles, area);
      this.download.completion.then(() => {
        this.download = undefined;
        this.startNextDownload();
      });
    }
  }

  /** What a failure or a restart leaves behind is deleted at the next launch. */
  private async purgeDeletedAreas(): Promise<void> {
    const {device, repositories} = this.context;
    try {
      for (const {areaId} of await repositories.offlineAreas.listTombstones()) {
        await this.tiles.deleteArea(areaId);
        await repositories.offlineAreas.deleteTombstone(areaId);
      }
    } catch (error) {
      device.logger.logError('Deleting offline tiles failed', error);
    }
  }
}
