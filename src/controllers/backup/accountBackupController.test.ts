import {importOnNewPhone} from '../../../__tests__/support/activityFiles';
import {storeActivity} from '../../../__tests__/support/activityFixtures';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';

const server = setUpTestServer();
let user;
let phone;

async function launchSignedInPhone() {
  const newPhone = await launchPhone({serverUrl: server.url});
  await newPhone.signIn({email: user.account.email});
  return newPhone;
}

function listStatuses({runtime}) {
  return runtime.repositories.uploads.listBackupStatuses(user.account.id);
}

function getActivityData({runtime}) {
  return runtime.repositories.activityData.getActivityData('activity');
}

function restoreActivities({runtime}) {
  return runtime.accountBackup.restoreActivities(user.account.id);
}

beforeEach(async () => {
  user = await server.createUser();
  phone = await launchSignedInPhone();
  await storeActivity(
    phone,
    [{durationS: 100, speedMs: 8, radarCars: 1, estPowerW: 150}],
    {notes: 'Windy'},
  );
  await phone.runtime.accountBackup.backUpActivities(user.account.id, [
    'activity',
  ]);
  await waitUntil(async () =>
    expect(await listStatuses(phone)).toMatchObject([{status: 'sent'}]),
  );
});

it('restores an activity unchanged on another phone', async () => {
  const newPhone = await launchSignedInPhone();

  await restoreActivities(newPhone);

  expect(await getActivityData(newPhone)).toEqual(await getActivityData(phone));
});

it('counts a restored activity as backed up', async () => {
  const newPhone = await launchSignedInPhone();

  await restoreActivities(newPhone);

  expect(await listStatuses(newPhone)).toMatchObject([{status: 'sent'}]);
});

it('stores an ordinary FIT file', async () => {
  const {body} = await user.client
    .get('/activities/activity/file')
    .responseType('blob');

  expect((await importOnNewPhone(body)).activity.distanceM).toBe(800);
});

it('marks an edited activity as outdated', async () => {
  await phone.runtime.activities.updateDetails('activity', {
    name: 'Renamed',
    notes: '',
  });

  expect(await listStatuses(phone)).toMatchObject([{status: 'outdated'}]);
});

it('keeps a local edit on restore', async () => {
  await phone.runtime.activities.updateDetails('activity', {
    name: 'Renamed',
    notes: '',
  });

  await restoreActivities(phone);

  expect((await getActivityData(phone)).activity.name).toBe('Renamed');
});

it('continues after an unreadable file', async () => {
  await user.client
    .put('/activities/other/file?name=Damaged')
    .type('bin')
    .send(Buffer.from('?'));

  expect(await restoreActivities(await launchSignedInPhone())).toMatchObject({
    addedCounts: {activities: 1},
    failedNames: ['Damaged'],
  });
});

it("deletes the account's files", async () => {
  await phone.runtime.accountBackup.deleteBackups();

  expect((await user.client.get('/activities')).body.files).toEqual([]);
});
