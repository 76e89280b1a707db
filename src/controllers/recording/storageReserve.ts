import {
  selectIsStorageLow,
  updateDeviceStatus,
} from '../../core/slices/deviceStatus.slice';
import type {FileSystem} from '../../device/fileSystem';
import {BYTES_PER_MB} from '../../domain/units';
import type {ControllerContext} from '../controllerContext';
import {OperationQueue} from '../operationQueue';
import type {RecorderListener} from './recorderEvent';

const RESERVE_DIRECTORY = 'documents/reserve';
const RESERVE_PATH = `${RESERVE_DIRECTORY}/recording.bin`;
/** 24 hours of samples take about 11 MB, and SQLite's write-ahead log takes up to 4 MB. */
const RESERVE_SIZE_BYTES = 16 * BYTES_PER_MB;
/** Writing the reserve must not itself fill the disk. */
const MIN_FREE_SPACE_BYTES = 2 * RESERVE_SIZE_BYTES;

/** Resolves to false if the file is absent and there is no room for it. */
async function ensureReserveFile(fileSystem: FileSystem): Promise<boolean> {
  const sizeBytes = await fileSystem.getFileSizeBytes(RESERVE_PATH);
  if (sizeBytes === RESERVE_SIZE_BYTES) {
    return true;
  }
  if ((await fileSystem.getFreeSpaceBytes()) < MIN_FREE_SPACE_BYTES) {
    return false;
  }
  await fileSystem.createDirectory(RESERVE_DIRECTORY, {
    isExcludedFromBackup: true,
  });
  try {
    await fileSystem.writeFile(
      RESERVE_PATH,
      new Uint8Array(RESERVE_SIZE_BYTES),
    );
  } catch (error) {
    // Android's free space includes blocks that apps cannot use, so a partial file can fill the disk.
    await fileSystem.deletePath(RESERVE_PATH);
    throw error;
  }
  return true;
}

async function restoreReserve({
  device,
  store,
}: ControllerContext): Promise<void> {
  const hasReserve = await ensureReserveFile(device.fileSystem).catch(error => {
    device.logger.logError(`Writing ${RESERVE_PATH} failed`, error);
    return false;
  });
  const isStorageLow = !hasReserve;
  if (isStorageLow !== selectIsStorageLow(store.getState())) {
    store.dispatch(updateDeviceStatus({isStorageLow}));
  }
}

/** Keeps disk space aside for `writeWithReserve`, in a file that outlasts the activity. */
export function maintainStorageReserve(
  context: ControllerContext,
  recorder: {subscribe(listener: RecorderListener): void},
): void {
  const queue = new OperationQueue();

  function enqueueRestore(): void {
    queue.enqueueOperation(() => restoreReserve(context));
  }

  // The user frees space in another app.
  context.device.appState.subscribe(enqueueRestore);
  recorder.subscribe(({type}) => {
    if (type === 'opened') {
      enqueueRestore();
    }
  });
}

/**
 * If `write` fails, this frees the reserve and calls it once more. It does so for
 * any error, because SQLite also reports a full disk as an I/O error.
 */
export async function writeWithReserve(
  {device: {fileSystem, logger}, store}: ControllerContext,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    if ((await fileSystem.getFileSizeBytes(RESERVE_PATH)) === undefined) {
      throw error;
    }
    await fileSystem.deletePath(RESERVE_PATH);
    await write();
    logger.logError(`A write needed the space of ${RESERVE_PATH}`, error);
    store.dispatch(updateDeviceStatus({isStorageLow: true}));
  }
}
