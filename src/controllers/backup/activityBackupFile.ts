import {runTask, type TaskOptions} from '../../device/runTask';
import type {SavedActivityData} from '../../domain/activity/activityData';
import {readAttachment} from '../../domain/formats/fit/fitAttachment';
import {writeFit} from '../../domain/formats/fit/writeFit';
import {EntityExporter} from '../../storage/archive/entityExporter';
import {listArchivedTables} from '../../storage/archive/listArchivedTables';
import type {ArchiveInput} from '../../storage/archive/readArchive';
import {writeArchive} from '../../storage/archive/writeArchive';
import type {ActivityContext} from '../activities/activityContext';
import type {ControllerContext} from '../controllerContext';
import {restoreArchive} from './archiveBackup';

/**
 * Returns a FIT export with an archive of the activity attached, because FIT has
 * no fields for its notes, zones, weather, radar readings or workout results.
 */
export async function createBackupFile(
  {device: {clock, database}}: ControllerContext,
  data: SavedActivityData,
): Promise<Uint8Array> {
  const exporter = new EntityExporter(
    database,
    await listArchivedTables(database),
  );
  const key = {tableName: 'activities', values: [data.activity.id]};
  const chunks: Uint8Array[] = [];
  await writeArchive(
    {clock, writeChunk: chunk => chunks.push(chunk)},
    writeLine => exporter.exportEntity(key, writeLine),
  );
  return runTask(writeFit(data, chunks), clock);
}

/** Resolves to false if the phone has the activity already. Rejects with `ImportError`. */
export async function restoreBackupFile(
  context: ActivityContext,
  bytes: Uint8Array,
  options?: TaskOptions,
): Promise<boolean> {
  const archive = await runTask(readAttachment(bytes), context.device.clock, {
    signal: options?.signal,
  });
  const input: ArchiveInput = {
    sizeBytes: archive.length,
    readRange: async (offset, byteCount) =>
      archive.subarray(offset, offset + byteCount),
  };
  const {existingCount} = await restoreArchive(context, input, options);
  return existingCount === 0;
}
