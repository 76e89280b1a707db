import {
  createArchive,
  restoreContent,
} from '../../../__tests__/support/archiveFiles';
import {
  cacheSegments,
  createSegment,
  createTrackSamples,
  importTrack,
  ROAD,
  SPRINT,
} from '../../../__tests__/support/segmentFixtures';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {exportArchive} from './archiveBackup';

let archive: Buffer;
let phone;

beforeEach(async () => {
  const source = await launchPhone();
  await cacheSegments(source, [createSegment()]);
  archive = await createArchive(source);
  phone = await launchPhone();
});

it('finds efforts on a restored segment', async () => {
  await importTrack(phone, createTrackSamples(ROAD));

  await restoreContent(phone, archive);

  await waitUntil(async () =>
    expect(
      await phone.device.database.execute(
        'SELECT segmentId FROM segmentEfforts',
      ),
    ).toEqual([{segmentId: 'Sprint'}]),
  );
});

it('restores what follows a segment that was deleted during the export', async () => {
  const source = await launchPhone();
  const {database, fileSystem} = source.device;
  await cacheSegments(source, [createSegment()]);
  await importTrack(source, createTrackSamples(ROAD));
  const {path} = await exportArchive(source.runtime, {
    onProgress: () => database.execute('DELETE FROM segments'),
  });

  const {addedCounts} = await restoreContent(
    phone,
    await fileSystem.readFile(path),
  );

  expect(addedCounts).toEqual({activities: 1});
});

it('skips a segment that was renamed here', async () => {
  await cacheSegments(phone, [{...createSegment(), name: 'Renamed'}]);

  expect((await restoreContent(phone, archive)).addedCounts).toEqual({});
});

it('adds a segment whose sequence number is taken', async () => {
  await cacheSegments(phone, [createSegment(SPRINT, {name: 'Other'})]);

  expect((await restoreContent(phone, archive)).addedCounts).toEqual({
    segments: 1,
  });
});
