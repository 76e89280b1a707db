import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {restoreBackupFile} from '../../src/controllers/backup/activityBackupFile';
import {selectIsSignedIn} from '../../src/core/slices/account.slice';
import {selectActiveBike} from '../../src/core/slices/bikes.slice';
import {selectDataScreens} from '../../src/core/slices/dataScreens.slice';
import {selectAllShares} from '../../src/core/slices/liveTracking.slice';
import {selectOfflineAreas} from '../../src/core/slices/offlineAreas.slice';
import {selectPrivacyZones} from '../../src/core/slices/privacyZones.slice';
import {selectProfile} from '../../src/core/slices/profile.slice';
import {selectRoutingConsent} from '../../src/core/slices/routes.slice';
import {selectStarredIds} from '../../src/core/slices/segments.slice';
import {selectSensors} from '../../src/core/slices/sensors.slice';
import {selectServices} from '../../src/core/slices/services.slice';
import {selectSettings} from '../../src/core/slices/settings.slice';
import {selectTier} from '../../src/core/slices/subscription.slice';
import {selectFavoriteIds} from '../../src/core/slices/training.slice';
import {restoreContent} from '../support/archiveFiles';
import {createPoint} from '../support/routeFixtures';
import {createPowerStep} from '../support/workoutFixtures';
import {
  launchUpdatedPhone,
  readReleasedFile,
  ROUTE_ID,
  SAVED_ACTIVITY_ID,
} from './releasedData';

const PHONE_LAUNCHERS = {
  'an app update': launchUpdatedPhone,
  async 'an archive restore'() {
    const phone = await launchPhone();
    await restoreContent(phone, readReleasedFile('backup.jsonl.gz'));
    return phone;
  },
  async 'an account restore'() {
    const phone = await launchPhone();
    await restoreBackupFile(
      phone.runtime,
      new Uint8Array(readReleasedFile('accountBackup.fit')),
    );
    return phone;
  },
};

let runtime;
let repositories;

function setUpPhone(source: string) {
  beforeAll(async () => {
    ({runtime} = await PHONE_LAUNCHERS[source]());
    ({repositories} = runtime);
  });
}

function expectSelection(_description: string, selectValue, expected) {
  expect([selectValue(runtime.store.getState())]).toMatchObject([expected]);
}

describe.each(Object.keys(PHONE_LAUNCHERS))('the activity after %s', source => {
  setUpPhone(source);

  function getActivityData() {
    return repositories.activityData.getActivityData(SAVED_ACTIVITY_ID);
  }

  it('has its details', async () => {
    expect((await getActivityData()).activity).toMatchObject({
      name: 'Col de l’Échelle',
      notes: 'Windy\n🚴',
      sport: 'ride',
      startedAt: '2026-09-12T08:00:00.000Z',
      utcOffsetMin: 120,
      bikeId: 'gravel',
      athlete: {weightKg: 61, ftpW: 200},
      sharedTo: ['trailbook'],
    });
  });

  it('has its totals', async () => {
    expect((await getActivityData()).activity).toMatchObject({
      distanceM: expect.closeTo(590),
      movingS: 60,
      elapsedS: 70,
      avgHr: 140,
      avgPowerW: 200,
    });
  });

  it.each([
    ['samples', Array(60).fill({lon: 10, speedMs: 10, hr: 140, powerW: 200})],
    ['pauses', [{startT: 55, endT: 65, trigger: 'manual'}]],
    ['laps', [{movingS: 20}, {movingS: 40}]],
    ['weatherRecords', [{temperatureC: 18, windSpeedMs: 5}]],
  ])('has its %s', async (field, expected) => {
    expect((await getActivityData())[field]).toMatchObject(expected);
  });

  it('has its charts', async () => {
    const {series} =
      await repositories.analyses.findAnalysis(SAVED_ACTIVITY_ID);

    expect(series.points.at(-1)).toMatchObject({distanceM: 590, powerW: 200});
  });

  it('has its best efforts', async () => {
    expect(
      await repositories.analyses.listBestEfforts(SAVED_ACTIVITY_ID),
    ).toContainEqual({kind: 'power', span: 30, value: 200, isRecord: true});
  });

  it('has its workout result', async () => {
    expect(
      await repositories.workouts.listResults(SAVED_ACTIVITY_ID),
    ).toMatchObject([{steps: [{elapsedS: 20}, {elapsedS: 40}]}]);
  });
});

describe.each(['an app update', 'an archive restore'])('after %s', source => {
  setUpPhone(source);

  it('has the route', async () => {
    expect(await repositories.routes.findRoute(ROUTE_ID)).toMatchObject({
      name: 'Corner',
      distanceM: expect.closeTo(2000),
      points: [{ele: 100}, {ele: 110}, {ele: 130}],
      cues: [{turn: 'right'}, {turn: 'arrive'}],
    });
  });

  it('has the workout', async () => {
    const {steps} = await repositories.workouts.getWorkout('own-workout');

    expect(steps).toEqual([
      createPowerStep(20, 60),
      {repeat: 2, steps: [createPowerStep(60, 100), createPowerStep(30, 50)]},
    ]);
  });

  it('has the calendar', async () => {
    const september = {firstDate: '2026-09-01', lastDate: '2026-09-30'};

    expect(await repositories.plans.listDays(september)).toMatchObject([
      {date: '2026-09-12', workoutId: 'own-workout', done: true},
      {date: '2026-09-14', planId: 'ftp-build', done: false},
    ]);
  });

  it('has the segment with its best time', async () => {
    await runtime.effortFinder.updateEfforts();

    expect(await repositories.segments.findSegment('sprint')).toMatchObject({
      name: 'Sprint',
      best: {elapsedS: expect.closeTo(40)},
    });
  });

  it.each([
    ['profile', selectProfile, {weightKg: 61, ftpW: 200, birthYear: 1990}],
    ['settings', selectSettings, {appearance: 'dark'}],
    ['bike', selectActiveBike, {name: 'Gravel bike', massKg: 11}],
    ['data screens', selectDataScreens, [{name: 'Own screen'}, {}, {}, {}]],
    ['privacy zone', selectPrivacyZones, [{name: 'Home', radiusM: 400}]],
    ['routing consent', selectRoutingConsent, 'denied'],
    ['starred segment', selectStarredIds, ['sprint']],
    ['favorite workout', selectFavoriteIds, ['threshold-3-x-5']],
    [
      'sensors',
      selectSensors,
      ['hr', 'power', 'radar', 'shifting'].map(type => ({type})),
    ],
  ])('has the %s', expectSelection);
});

describe('data of this phone only, after an app update', () => {
  setUpPhone('an app update');

  it.each([
    ['session', selectIsSignedIn, true],
    ['tier', selectTier, 'tier2'],
    ['services', selectServices, [{id: 'trailbook'}, {id: 'ridelog'}]],
    [
      'live shares',
      selectAllShares,
      [{token: 'second-share'}, {token: 'share'}],
    ],
    ['offline area', selectOfflineAreas, [{name: 'Corner', state: 'ready'}]],
  ])('has the %s', expectSelection);

  it('has the index of the offline tiles', () => {
    const {tiles} = runtime.offlineMaps;

    expect(tiles.coversPoint(createPoint(0, 100), 'light')).toBe(true);
  });
});
