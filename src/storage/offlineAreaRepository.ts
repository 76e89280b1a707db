import type {OfflinePart} from '../../contract/offlineMaps';
import type {Database, SqlStatement} from '../device/database';
import type {OfflineArea} from '../domain/offlineMaps/offlineArea';
import {convertRow, createInsert, createUpsert} from './sql';

function createAreaUpsert(area: OfflineArea): SqlStatement {
  return createUpsert('offlineAreas', {
    ...area,
    bbox: JSON.stringify(area.bbox),
  });
}

export class OfflineAreaRepository {
  constructor(private readonly database: Database) {}

  /** In the order of their creation. */
  async listAreas(): Promise<OfflineArea[]> {
    const rows = await this.database.execute(
      'SELECT * FROM offlineAreas ORDER BY rowid',
    );
    return rows.map(row => ({
      ...convertRow<OfflineArea>(row),
      bbox: JSON.parse(String(row.bbox)),
    }));
  }

  async listParts(areaId: string): Promise<OfflinePart[]> {
    const rows = await this.database.execute<{parts: string}>(
      'SELECT parts FROM offlineManifests WHERE areaId = ?',
      [areaId],
    );
    return rows.flatMap(row => JSON.parse(row.parts));
  }

  insertArea(area: OfflineArea, parts: OfflinePart[]): Promise<void> {
    return this.database.executeBatch([
      createAreaUpsert(area),
      createInsert('offlineManifests', {
        areaId: area.id,
        parts: JSON.stringify(parts),
      }),
    ]);
  }

  updateArea(area: OfflineArea): Promise<void> {
    return this.database.executeBatch([createAreaUpsert(area)]);
  }

  /** Leaves a tombstone, to be deleted after the area's files. */
  deleteArea(areaId: string): Promise<void> {
    return this.database.executeBatch([
      {sql: 'DELETE FROM offlineAreas WHERE id = ?', parameters: [areaId]},
      createUpsert('offlineAreaTombstones', {areaId}),
    ]);
  }

  listTombstones(): Promise<{areaId: string}[]> {
    return this.database.execute('SELECT areaId FROM offlineAreaTombstones');
  }

  deleteTombstone(areaId: string): Promise<void> {
    return this.database.executeBatch([
      {
        sql: 'DELETE FROM offlineAreaTombstones WHERE areaId = ?',
        parameters: [areaId],
      },
    ]);
  }
}
