import {gunzipSync, gzipSync} from 'node:zlib';
import {
  exportBytes,
  importContent,
} from '../../../__tests__/support/activityFiles';
import {
  addPrivacyZoneAtStart,
  storeActivity,
} from '../../../__tests__/support/activityFixtures';
import {
  createArchive,
  restoreContent,
} from '../../../__tests__/support/archiveFiles';
import {createRouteDraft} from '../../../__tests__/support/routeFixtures';
import {
  createPowerStep,
  createWorkout,
} from '../../../__tests__/support/workoutFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {setAccount} from '../../core/slices/account.slice';
import {saveBike, selectActiveBike} from '../../core/slices/bikes.slice';
import {
  deleteDataScreen,
  selectDataScreens,
} from '../../core/slices/dataScreens.slice';
import {addShare} from '../../core/slices/liveTracking.slice';
import {toggleFavorite} from '../../core/slices/training.slice';
import {LineChecksum} from '../../storage/archive/lineChecksum';
import {listArchivedTables} from '../../storage/archive/listArchivedTables';

const PLAN_DAY = {
  date: '2026-09-10',
  workoutId: 'workout',
  planId: 'plan',
  weekNumber: 1,
};

let source;
let archive: Buffer;

async function restoreOnNewPhone(options?) {
  const phone = await launchPhone(options);
  await restoreContent(phone, archive);
  return phone;
}

async function dumpTables({device: {database}}) {
  const tables = await listArchivedTables(database);
  return Promise.all(
    tables.map(({name}) => database.execute(`SELECT * FROM ${name}`)),
  );
}

/** Gives the edited lines valid checksums. */
function editArchive(pattern, replacement) {
  const text = String(gunzipSync(archive)).replace(pattern, replacement);
  const checksum = new LineChecksum();
  return gzipSync(
    text.replace(/^\[-?\d+,(.*)]$/gm, (_line, json) =>
      checksum.addChecksum(json),
    ),
  );
}

beforeAll(async () => {
  source = await launchPhone({
    tier: 'tier2',
    profile: {weightKg: 61, ftpW: 230},
    settings: {appearance: 'dark', isVoiceEnabled: false},
  });
  const {repositories, routes, store} = source.runtime;
  await storeActivity(
    source,
    [{durationS: 1100, speedMs: 8.1, hr: 140}, {pauseS: 9}, {durationS: 5}],
    {notes: 'Größe\n🚴'},
  );
  await repositories.outgoingItems.insertItem(
    {accountId: 'account', kind: 'shares', activityId: 'activity'},
    {},
    false,
  );
  await routes.addRoute(createRouteDraft());
  await repositories.workouts.saveWorkout(
    createWorkout([createPowerStep(60, 200)]),
  );
  await repositories.plans.startPlan('plan', [PLAN_DAY, PLAN_DAY]);
  await source.device.database.execute(
    "INSERT INTO workoutResults VALUES (1, 'activity', 1, ?)",
    [JSON.stringify({steps: []})],
  );
  const state = store.getState();
  addPrivacyZoneAtStart(source);
  [
    setAccount({id: 'account', email: 'rider@example.com', tier: 'tier2'}),
    saveBike({...selectActiveBike(state), id: 'gravel', name: 'Gravel'}),
    deleteDataScreen(selectDataScreens(state)[0].id),
    toggleFavorite('workout'),
    addShare({
      token: 'live-link-token',
      activityId: 'activity',
      fields: [],
      active: true,
      expiresAt: '2030-01-01T00:00:00.000Z',
    }),
  ].forEach(action => store.dispatch(action));
  archive = await createArchive(source);
});

describe('on a new phone', () => {
  let phone;

  beforeAll(async () => {
    phone = await restoreOnNewPhone();
    await phone.restartApp();
  });

  it('restores every row', async () => {
    expect(await dumpTables(phone)).toEqual(await dumpTables(source));
  });

  it.each([
    'bikes',
    'dataScreens',
    'privacyZones',
    'profile',
    'settings',
    'training',
  ])('restores the slice %s', name => {
    expect(phone.runtime.store.getState()[name]).toEqual(
      source.runtime.store.getState()[name],
    );
  });
});

describe('the archive', () => {
  it.each([
    'rider@example.com',
    'tier2',
    'live-link-token',
    'outgoingItems',
    'hasRouteFailure',
  ])('does not contain %s', text => {
    expect(gunzipSync(archive).includes(text)).toBe(false);
  });

  it('leaves out the activity in progress', async () => {
    const phone = await launchPhone();
    phone.runtime.recorder.startRecording('ride');
    await phone.moveRider(8, 5);

    expect(gunzipSync(await createArchive(phone)).includes('samples')).toBe(
      false,
    );
  });

  it('is deleted if it fills the disk', async () => {
    const phone = await restoreOnNewPhone();
    phone.device.fileSystem.freeSpaceBytes = archive.length / 2;

    await expect(createArchive(phone)).rejects.toThrow('ENOSPC');

    expect(phone.device.fileSystem.files.size).toBe(0);
  });

  it('reaches each dependent table from an entity table', async () => {
    const tables = await listArchivedTables(source.device.database);
    const entityNames = tables
      .filter(({owner}) => !owner)
      .map(({name}) => name);

    expect(entityNames).toEqual(
      expect.arrayContaining(
        tables.flatMap(({owner}) => owner?.parentTable ?? []),
      ),
    );
  });
});

describe('on a phone with data', () => {
  it('adds nothing the second time', async () => {
    const phone = await restoreOnNewPhone();

    expect((await restoreContent(phone, archive)).addedCounts).toEqual({});
  });

  it('keeps a trimmed activity trimmed', async () => {
    const phone = await restoreOnNewPhone();
    await phone.runtime.activities.trimActivity('activity', {
      startIndex: 0,
      endIndex: 9,
    });

    await restoreContent(phone, archive);

    expect(
      await phone.runtime.repositories.activities.listSamples('activity'),
    ).toHaveLength(10);
  });

  it('skips an activity that was imported from a file', async () => {
    const phone = await launchPhone();
    await importContent(phone, await exportBytes(source, 'fit'));

    expect(
      (await restoreContent(phone, archive)).addedCounts.activities,
    ).toBeUndefined();
  });

  it('restores only the settings that were not changed here', async () => {
    const phone = await restoreOnNewPhone({settings: {appearance: 'light'}});

    expect(phone.runtime.store.getState().settings).toMatchObject({
      appearance: 'light',
      isVoiceEnabled: false,
    });
  });

  it('links a result to its own day if the id of that day is taken', async () => {
    const phone = await launchPhone();
    await phone.runtime.repositories.plans.addDay({
      date: '2026-12-24',
      workoutId: 'other',
    });

    await restoreContent(phone, archive);

    expect(
      await phone.device.database.execute(
        'SELECT date FROM planDays JOIN workoutResults ON planDays.id = planDayId',
      ),
    ).toEqual([{date: '2026-09-10'}]);
  });

  it('adds no days to a plan that was rescheduled', async () => {
    const phone = await launchPhone();
    await phone.runtime.repositories.plans.startPlan('plan', [
      {...PLAN_DAY, date: '2026-10-01'},
    ]);

    expect(
      (await restoreContent(phone, archive)).addedCounts.planDays,
    ).toBeUndefined();
  });
});

describe('an invalid archive', () => {
  it.each([
    ['an empty file', 'notBackup', () => ''],
    [
      'a GPX file',
      'notBackup',
      () => '<gpx version="1.1" creator="Someone"></gpx>',
    ],
    ['another gzip file', 'notBackup', () => gzipSync('{}\n')],
    [
      'a truncated archive',
      'truncated',
      () => archive.subarray(0, archive.length / 2),
    ],
    [
      'a later schema',
      'newerBackup',
      () => editArchive(/"schemaVersion":\d+/, '"schemaVersion":999'),
    ],
    [
      'a changed value',
      'damaged',
      () => gzipSync(String(gunzipSync(archive)).replace(',140,', ',141,')),
    ],
    [
      'an unknown column',
      'damaged',
      () => editArchive('"outline"', '"unknown"'),
    ],
  ])('gives %s the reason %s', async (_description, reason, createContent) => {
    await expect(
      restoreContent(await launchPhone(), createContent()),
    ).rejects.toMatchObject({reason});
  });

  it('cannot grant a tier', async () => {
    const paidSubscription = JSON.stringify(
      source.runtime.store.getState().subscription,
    );
    const phone = await launchPhone();
    const {subscription} = phone.runtime.store.getState();

    await restoreContent(
      phone,
      editArchive('"state":{', `"state":{"subscription":${paidSubscription},`),
    );

    expect(phone.runtime.store.getState().subscription).toEqual(subscription);
  });
});
