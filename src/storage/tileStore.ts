import {MAX_OFFLINE_ZOOM, type OfflinePart} from '../../contract/offlineMaps';
import {
  getTileFileName,
  type MapTheme,
  type TileAddress,
} from '../../contract/tiles';
import type {FilePath, FileSystem} from '../device/fileSystem';
import type {GeoPoint} from '../domain/geo/point';
import {getTileAt} from '../domain/map/tile';
import type {PartContent} from '../domain/offlineMaps/extractPart';
import {calculateMissingBytes} from '../domain/offlineMaps/offlineArea';
import {PartIndex} from '../domain/offlineMaps/partIndex';

function getAreaDirectory(areaId: string): FilePath {
  return `documents/tiles/${areaId}`;
}

/** Downloaded tiles. Each area has its own directory, so deleting one cannot harm another. */
export class TileStore {
  private readonly index = new PartIndex();

  constructor(private readonly fileSystem: FileSystem) {}

  findTileUri(tile: TileAddress): string | undefined {
    const areaId = this.index.findAreaId(tile);
    return (
      areaId &&
      this.fileSystem.getFileUri(
        `${getAreaDirectory(areaId)}/${getTileFileName(tile)}`,
      )
    );
  }

  /** Whether `point` is stored in full detail. */
  coversPoint(point: GeoPoint, theme: MapTheme): boolean {
    const tile = {...getTileAt(point, MAX_OFFLINE_ZOOM), theme};
    return this.index.findAreaId(tile) !== undefined;
  }

  /** Makes parts available that an earlier process stored. */
  registerParts(areaId: string, parts: OfflinePart[]): void {
    parts.forEach(part => this.index.addPart(areaId, part));
  }

  async hasSpaceFor({sizeBytes}: PartContent): Promise<boolean> {
    const freeSpaceBytes = await this.fileSystem.getFreeSpaceBytes();
    return calculateMissingBytes(sizeBytes, freeSpaceBytes) === 0;
  }

  async writePart(areaId: string, {part, files}: PartContent): Promise<void> {
    const directory = getAreaDirectory(areaId);
    await this.fileSystem.createDirectory(directory, {
      isExcludedFromBackup: true,
    });
    for (const {name, bytes} of files) {
      await this.fileSystem.writeFile(`${directory}/${name}`, bytes);
    }
    this.index.addPart(areaId, part);
  }

  deleteArea(areaId: string): Promise<void> {
    this.index.removeArea(areaId);
    return this.fileSystem.deletePath(getAreaDirectory(areaId));
  }
}
