import {setImmediate} from 'node:timers/promises';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {selectHasWarning} from '../../src/core/selectors/warnings';
import {launchRecording, saveSamples} from '../support/recordingFixtures';
import {launchWithSensors} from '../support/sensorFixtures';

const LOW_STORAGE_WARNING =
  'Storage is almost full. Still recording. Free up some space soon.';
const SECONDS_PER_DAY = 24 * 3600;
/** SQLite's default: a checkpoint after 1,000 pages of 4,096 bytes. */
const MAX_WAL_BYTES = 1000 * 4096;

/** Writes fail until the app deletes a file. */
function fillDisk({device: {database, fileSystem, logger}}) {
  logger.areErrorsExpected = true;
  database.isDiskFull = true;
  fileSystem.freeSpaceBytes = 0;
  fileSystem.changes.subscribe(() => (database.isDiskFull = false));
}

async function launchRideOnFullDisk() {
  const phone = await launchRecording();
  await phone.moveRider(8, 10);
  fillDisk(phone);
  await phone.moveRider(8, 60);
  return phone;
}

async function getDatabaseSizeBytes({device}) {
  const [{sizeBytes}] = await device.database.execute(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  return sizeBytes;
}

it('loses no sample in a kill while the disk is full', async () => {
  const phone = await launchRideOnFullDisk();

  await phone.restartApp();
  phone.device.database.isDiskFull = false;

  expect(await saveSamples(phone)).toHaveLength(70);
});

it('keeps a ride that starts on a full disk through a kill', async () => {
  const phone = await launchRecording();
  await phone.saveActivity();
  fillDisk(phone);
  phone.runtime.recorder.startRecording('ride');
  await phone.moveRider(8, 30);

  await phone.restartApp();

  expect(await saveSamples(phone)).toHaveLength(30);
});

it('saves a ride if the disk fills after Finish', async () => {
  const phone = await launchRecording();
  await phone.moveRider(8, 30);
  phone.runtime.recorder.finishRecording();
  await phone.advanceTime(1);

  fillDisk(phone);

  expect(await saveSamples(phone)).toHaveLength(30);
});

it('says once that storage is almost full', async () => {
  const {device} = await launchRideOnFullDisk();

  expect(device.speech.listTexts()).toEqual([LOW_STORAGE_WARNING]);
});

it('warns at Start if there is no room for the reserve', async () => {
  const phone = await launchPhone();
  phone.device.fileSystem.freeSpaceBytes = 1024 * 1024;

  phone.runtime.recorder.startRecording('ride');
  await phone.advanceTime(2);

  expect(phone.device.speech.listTexts()).toEqual([LOW_STORAGE_WARNING]);
});

it('leaves no partial reserve if the free space was overstated', async () => {
  const phone = await launchPhone();
  const {fileSystem, logger} = phone.device;
  logger.areErrorsExpected = true;
  fileSystem.writeFile = async (path, bytes) => {
    fileSystem.files.set(path, bytes.slice(0, 1024));
    throw new Error(`ENOSPC: no space left for path ${path}`);
  };

  phone.runtime.recorder.startRecording('ride');
  await phone.advanceTime(1);

  expect(fileSystem.files.size).toBe(0);
});

describe('after the user has freed space', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchRideOnFullDisk();
    phone.device.fileSystem.freeSpaceBytes = 1024 ** 3;
    phone.device.appState.setInForeground(true);
    await setImmediate();
  });

  it('removes the warning', () => {
    const state = phone.runtime.store.getState();

    expect(selectHasWarning(state, 'storageLow')).toBe(false);
  });

  it('has a reserve for the next full disk', async () => {
    fillDisk(phone);
    await phone.moveRider(8, 30);

    await phone.restartApp();

    expect(await saveSamples(phone)).toHaveLength(100);
  });
});

it('reserves room for 24 hours of samples', async () => {
  const durationS = 1200;
  const phone = await launchWithSensors(['heartRate', 'powerMeter', 'radar'], {
    sport: 'ride',
  });
  phone.device.appState.setInForeground(false);
  const initialBytes = await getDatabaseSizeBytes(phone);

  await phone.moveRider(8.3, durationS);

  const growthBytes = (await getDatabaseSizeBytes(phone)) - initialBytes;
  const [reserve] = phone.device.fileSystem.files.values();
  expect(reserve.length).toBeGreaterThan(
    (growthBytes / durationS) * SECONDS_PER_DAY + MAX_WAL_BYTES,
  );
});
