import assert from 'node:assert';
import {gunzipSync, gzipSync} from 'node:zlib';
import {FitEncoder} from 'fit-file-parser';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import {restoreBackupFile} from '../../../src/controllers/backup/activityBackupFile';
import {restoreArchiveFile} from '../../../src/controllers/backup/archiveBackup';
import {convertGpxToRoute} from '../../../src/domain/formats/gpx/convertGpxToRoute';
import {readGpx} from '../../../src/domain/formats/gpx/readGpx';
import {readWorkoutFile} from '../../../src/domain/formats/workout/readWorkoutFile';
import {extractPart} from '../../../src/domain/offlineMaps/extractPart';
import {completeTask} from '../../../src/domain/task';
import {listArchivedTables} from '../../../src/storage/archive/listArchivedTables';
import {TileStore} from '../../../src/storage/tileStore';
import {exportBytes, importContent} from '../../support/activityFiles';
import {createSeedFiles, TILE_PART} from './seedFiles';

const FIT_HEADER_BYTES = 14;
const FIT_CRC_BYTES = 2;
const MAX_COORDINATES_DEG = {lat: 90, lon: 180};

function assertValidNumbers(result: object) {
  JSON.stringify(result, (key, value) => {
    if (typeof value === 'number') {
      const max = MAX_COORDINATES_DEG[key] ?? Number.MAX_VALUE;
      assert(
        Math.abs(value) <= max,
        `${key} is out of range, received ${value}`,
      );
    }
    return value;
  });
}

/** Corrects the length and the checksums, so that a mutation reaches the code behind them. */
function repairFitFrame(bytes: Buffer) {
  const file = Buffer.from(bytes);
  const crcOffset = file.length - FIT_CRC_BYTES;
  if (crcOffset >= FIT_HEADER_BYTES) {
    file.writeUInt32LE(crcOffset - FIT_HEADER_BYTES, 4);
    for (const offset of [FIT_HEADER_BYTES - FIT_CRC_BYTES, crcOffset]) {
      file.writeUInt16LE(
        FitEncoder.calculateCRC(file.subarray(0, offset)),
        offset,
      );
    }
  }
  return file;
}

async function importRoute({runtime}, bytes: Buffer) {
  const document = completeTask(readGpx(bytes));
  const draft = completeTask(convertGpxToRoute(document, 'Route'));
  assertValidNumbers(draft);
  await runtime.routes.addRoute(draft);
}

/** An accepted activity must also be readable and exportable. */
async function importActivity(phone, bytes: Buffer) {
  const {activityData} = phone.runtime.repositories;
  for (const {activityId} of await importContent(phone, bytes, () => 'ride')) {
    assertValidNumbers(await activityData.getActivityData(activityId));
    await exportBytes(phone, 'gpx', {activityId});
    await exportBytes(phone, 'fit', {activityId});
  }
}

function importWorkout(_phone, bytes: Buffer) {
  assertValidNumbers(completeTask(readWorkoutFile({name: '', bytes}, 200)));
}

function storeTiles({device}, bytes: Buffer) {
  const content = extractPart(TILE_PART, bytes);
  return new TileStore(device.fileSystem).writePart('area', content);
}

/** Even a rejected backup keeps the entities before the damage, but none may be altered. */
async function assertUnalteredRows({device: {database}}, source) {
  for (const {name} of await listArchivedTables(database)) {
    const sql = `SELECT * FROM ${name}`;
    const rows = await database.execute(sql);
    const expectedRows = await source.device.database.execute(sql);
    assert(
      rows.length === 0 ||
        differenceWith(expectedRows, rows, isEqual).length === 0,
      `The rows of table ${name} differ from the original`,
    );
  }
}

/**
 * Returns the targets by name. `encodeFile` is applied after the mutation.
 * `ErrorClass` is the expected rejection, and `directory` the only one to be written.
 */
export async function createFuzzTargets() {
  const {files, source} = await createSeedFiles();

  function restoreArchive(phone, bytes: Buffer) {
    const file = phone.device.fileSystem.addExternalFile('backup', bytes);
    return restoreArchiveFile(phone.runtime, file).finally(() =>
      assertUnalteredRows(phone, source),
    );
  }

  function restoreAccountBackup(phone, bytes: Buffer) {
    return restoreBackupFile(phone.runtime, bytes).finally(() =>
      assertUnalteredRows(phone, source),
    );
  }

  return {
    routeGpx: {seedFile: files.routeGpx, readFile: importRoute},
    activityGpx: {seedFile: files.activityGpx, readFile: importActivity},
    fit: {seedFile: files.fit, readFile: importActivity},
    fitMessages: {
      seedFile: files.fit,
      encodeFile: repairFitFrame,
      readFile: importActivity,
    },
    zwo: {seedFile: files.zwo, readFile: importWorkout},
    erg: {seedFile: files.erg, readFile: importWorkout},
    mrc: {seedFile: files.mrc, readFile: importWorkout},
    archive: {seedFile: files.archive, readFile: restoreArchive},
    archiveLines: {
      seedFile: gunzipSync(files.archive),
      encodeFile: gzipSync,
      readFile: restoreArchive,
    },
    accountBackup: {
      seedFile: files.accountBackup,
      encodeFile: repairFitFrame,
      readFile: restoreAccountBackup,
    },
    tiles: {
      seedFile: files.tiles,
      readFile: storeTiles,
      ErrorClass: RangeError,
      directory: 'documents/tiles/area/',
    },
  };
}
