import {listPartTiles} from '../../../contract/offlineMaps';
import {getTileFileName} from '../../../contract/tiles';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {createBackupFile} from '../../../src/controllers/backup/activityBackupFile';
import {exportArchive} from '../../../src/controllers/backup/archiveBackup';
import {writeRouteGpx} from '../../../src/domain/formats/gpx/writeRouteGpx';
import {completeTask} from '../../../src/domain/task';
import {exportBytes} from '../../support/activityFiles';
import {storeActivity} from '../../support/activityFixtures';
import {createRouteDraft} from '../../support/routeFixtures';
import {createManifest, createTar} from '../../support/setUpPartServer';
import {createPowerStep, createWorkout} from '../../support/workoutFixtures';

export const [TILE_PART] = createManifest(1).parts;

const ZWO_TEXT = `<workout_file>
  <name>Over &amp; under</name><sportType>bike</sportType>
  <workout>
    <Warmup Duration="600" PowerLow="0.4" PowerHigh="0.7"/>
    <IntervalsT Repeat="4" OnDuration="60" OffDuration="90" OnPower="1.1" OffPower="0.5"/>
    <SteadyState Duration="300" Power="0.9"/>
    <FreeRide Duration="120"/>
  </workout>
</workout_file>`;

const ERG_TEXT = `[COURSE HEADER]
FILE NAME = Ramp
FTP = 250
MINUTES WATTS
[END COURSE HEADER]
[COURSE DATA]
0 100
10 180
10 260
15.5 260
[END COURSE DATA]`;

/** Returns a valid file of each format, written by the app where it can write one. */
export async function createSeedFiles() {
  const phone = await launchPhone();
  const {device, runtime} = phone;
  const section = {durationS: 8, speedMs: 8, hr: 140, powerW: 200, cadence: 90};
  const route = {...createRouteDraft(), cueSource: 'file'};
  const activityId = await storeActivity(phone, [
    section,
    {pauseS: 20},
    section,
  ]);
  const data =
    await runtime.repositories.activityData.getActivityData(activityId);
  await runtime.routes.addRoute(route);
  await runtime.repositories.workouts.saveWorkout(
    createWorkout([createPowerStep(60, 100)]),
  );
  // A random id would change the archive, and with it every mutation, on each run.
  await device.database.executeBatch(
    [
      'PRAGMA defer_foreign_keys = ON',
      "UPDATE routes SET id = 'route'",
      "UPDATE routeChunks SET routeId = 'route'",
    ].map(sql => ({sql})),
  );
  const archive = await exportArchive(runtime);
  const tileNames = listPartTiles(TILE_PART).map(getTileFileName);
  return {
    source: phone,
    files: {
      routeGpx: Buffer.concat(
        completeTask(writeRouteGpx(route, () => 'Turn right onto Mill Lane')),
      ),
      activityGpx: await exportBytes(phone, 'gpx'),
      fit: await exportBytes(phone, 'fit'),
      zwo: Buffer.from(ZWO_TEXT),
      erg: Buffer.from(ERG_TEXT),
      mrc: Buffer.from(ERG_TEXT.replace('WATTS', 'PERCENT')),
      archive: Buffer.from(await device.fileSystem.readFile(archive.path)),
      accountBackup: Buffer.from(await createBackupFile(runtime, data)),
      tiles: await createTar(
        [...tileNames, '../../outside.png'].map(name => [name, 'tile']),
      ),
    },
  };
}
