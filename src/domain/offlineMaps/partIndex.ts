import {MAX_PART_SIZE, type OfflinePart} from '../../../contract/offlineMaps';
import type {TileAddress} from '../../../contract/tiles';

/** No part is wider or higher, so its corners reach every cell that it touches. */
const CELL_SIZE = MAX_PART_SIZE;

interface IndexEntry {
  areaId: string;
  part: OfflinePart;
}

function getCellKey({theme, zoom, x, y}: TileAddress): string {
  return `${theme}/${zoom}/${Math.floor(x / CELL_SIZE)}/${Math.floor(y / CELL_SIZE)}`;
}

/** Finds the area that holds a tile, without reading the disk. */
export class PartIndex {
  private readonly cells = new Map<string, IndexEntry[]>();

  addPart(areaId: string, part: OfflinePart): void {
    const keys = [part.minX, part.maxX].flatMap(x =>
      [part.minY, part.maxY].map(y => getCellKey({...part, x, y})),
    );
    for (const key of new Set(keys)) {
      this.cells.set(key, [{areaId, part}, ...(this.cells.get(key) ?? [])]);
    }
  }

  removeArea(areaId: string): void {
    this.cells.forEach((entries, key) =>
      this.cells.set(
        key,
        entries.filter(entry => entry.areaId !== areaId),
      ),
    );
  }

  /** Of overlapping areas, the one added last wins. */
  findAreaId(tile: TileAddress): string | undefined {
    const {x, y} = tile;
    return this.cells
      .get(getCellKey(tile))
      ?.find(
        ({part}) =>
          x >= part.minX && x <= part.maxX && y >= part.minY && y <= part.maxY,
      )?.areaId;
  }
}
