import moment from 'moment';
import {pickArchivedState} from '../../core/archivedState';
import {STATE_VERSION} from '../../core/persistence';
import {localApi} from '../../core/queries/localApi';
import type {ExternalFile} from '../../device/documentPicker';
import type {TaskOptions} from '../../device/runTask';
import {ImportError} from '../../domain/formats/importError';
import {EntityExporter} from '../../storage/archive/entityExporter';
import {
  EntityRestorer,
  type RestoreCounts,
} from '../../storage/archive/entityRestorer';
import {listArchivedTables} from '../../storage/archive/listArchivedTables';
import {
  type ArchiveInput,
  readArchive,
} from '../../storage/archive/readArchive';
import {writeArchive} from '../../storage/archive/writeArchive';
import type {SharableFile} from '../../storage/shareExportFile';
import type {ActivityContext} from '../activities/activityContext';
import type {ControllerContext} from '../controllerContext';
import type {EffortFinder} from '../segments/effortFinder';
import {type ProfileChooser, restoreSettings} from './restoreSettings';

const EXPORT_DIRECTORY = 'caches/backups';
const RESTORE_PATH = 'caches/restore.jsonl.gz';

interface RestoreOptions extends TaskOptions {
  chooseProfile?: ProfileChooser;
}

/** Writes all of the user's data to one file for the share sheet. */
export async function exportArchive(
  {device, store}: ControllerContext,
  {signal, onProgress}: TaskOptions = {},
): Promise<SharableFile> {
  const {clock, database, fileSystem} = device;
  const date = moment(clock.getTimeMs()).utcOffset(clock.getUtcOffsetMin());
  const path =
    `${EXPORT_DIRECTORY}/switchback-backup-${date.format('YYYY-MM-DD')}.jsonl.gz` as const;
  const exporter = new EntityExporter(
    database,
    await listArchivedTables(database),
  );
  const entityKeys = await exporter.listEntityKeys();
  const state = {
    ...pickArchivedState(store.getState()),
    _persist: {version: STATE_VERSION},
  };
  await fileSystem.deletePath(EXPORT_DIRECTORY);
  await writeArchive(
    {clock, signal, writeChunk: chunk => fileSystem.appendFile(path, chunk)},
    async writeLine => {
      await writeLine({type: 'state', state});
      for (const [index, key] of entityKeys.entries()) {
        onProgress?.(index / entityKeys.length);
        await exporter.exportEntity(key, writeLine);
      }
    },
  ).catch(async error => {
    // A partial file would keep the disk full, which stops recordings from being stored.
    await fileSystem.deletePath(EXPORT_DIRECTORY);
    throw error;
  });
  return {path, mimeType: 'application/gzip'};
}

/** Adds what the phone lacks. After a failure or a cancellation, the entities so far stay. */
export async function restoreArchive(
  {activities, device, store}: ActivityContext,
  input: ArchiveInput,
  options?: RestoreOptions,
): Promise<RestoreCounts> {
  const {clock, database} = device;
  const restorer = new EntityRestorer(
    database,
    await listArchivedTables(database),
  );
  await readArchive(input, {...options, clock}, async line => {
    if (line.type === 'state') {
      await restoreSettings(store, line.state, options?.chooseProfile);
    } else {
      await restorer.restoreLine(line);
    }
  }).finally(() => activities.announceImports(restorer.addedActivityIds));
  return restorer.counts;
}

export async function restoreArchiveFile(
  context: ActivityContext & {effortFinder: EffortFinder},
  {uri}: ExternalFile,
  options?: RestoreOptions,
): Promise<RestoreCounts> {
  const {fileSystem} = context.device;
  await fileSystem.copyExternalFile(uri, RESTORE_PATH).catch(() => {
    throw new ImportError('unreadable');
  });
  try {
    const input: ArchiveInput = {
      sizeBytes: (await fileSystem.getFileSizeBytes(RESTORE_PATH)) ?? 0,
      readRange: (offset, byteCount) =>
        fileSystem.readRange(RESTORE_PATH, offset, byteCount),
    };
    return await restoreArchive(context, input, options);
  } finally {
    context.store.dispatch(localApi.util.resetApiState());
    // Restored segments can have efforts in activities that were here already.
    context.effortFinder.updateEfforts();
    await fileSystem.deletePath(RESTORE_PATH);
  }
}
