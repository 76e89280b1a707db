import {createPoints} from '../../../__tests__/support/routeFixtures';
import {
  cacheSegments,
  createSegment,
  createTrackSamples,
  importTrack,
  ROAD,
} from '../../../__tests__/support/segmentFixtures';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {segmentsApi} from '../../core/queries/segments.queries';

const LONG = createSegment(createPoints([0, 0], [0, 2000]), {name: 'Long'});

let phone;

beforeEach(async () => {
  phone = await launchPhone({tier: 'tier1'});
  await importTrack(phone, createTrackSamples(ROAD, 10, 5), {
    id: 'fast',
    startedAt: '2026-09-01T08:00:00.000Z',
  });
  await cacheSegments(phone, [createSegment()]);
  await importTrack(phone, createTrackSamples(ROAD, 8, 5), {
    id: 'slow',
    startedAt: '2026-09-02T08:00:00.000Z',
  });
});

async function readTimes(segmentId = 'Sprint') {
  await phone.runtime.effortFinder.updateEfforts();
  const {best, recent} =
    await phone.runtime.repositories.segments.findSegment(segmentId);
  return (
    best && {
      bestS: Math.round(best.elapsedS),
      recentS: Math.round(recent.elapsedS),
    }
  );
}

it('finds efforts whether the activity or the segment came first', async () => {
  expect(await readTimes()).toEqual({bestS: 100, recentS: 125});
});

it('ignores an activity of another sport', async () => {
  await importTrack(phone, createTrackSamples(ROAD, 4, 5), {sport: 'run'});

  expect(await readTimes()).toEqual({bestS: 100, recentS: 125});
});

it('drops the effort of a deleted activity', async () => {
  await phone.runtime.activities.deleteActivity('fast');

  expect(await readTimes()).toEqual({bestS: 125, recentS: 125});
});

it('drops an effort that a trim cuts', async () => {
  await phone.runtime.activities.trimActivity('fast', {
    startIndex: 0,
    endIndex: 20,
  });

  expect(await readTimes()).toEqual({bestS: 125, recentS: 125});
});

it('keeps one copy of an effort inside the trimmed range', async () => {
  const {activities, effortFinder, repositories} = phone.runtime;

  await activities.trimActivity('fast', {startIndex: 5, endIndex: 40});
  await effortFinder.updateEfforts();

  expect(await repositories.efforts.listActivityEfforts('fast')).toHaveLength(
    1,
  );
});

it('reads no samples for a distant segment', async () => {
  const listSamples = jest.spyOn(
    phone.runtime.repositories.activities,
    'listSamples',
  );

  await cacheSegments(phone, [
    createSegment(createPoints([5000, 0], [5000, 500]), {name: 'Distant'}),
  ]);

  expect(listSamples).not.toHaveBeenCalled();
});

it('finds the times of a segment that is cached during a recording', async () => {
  phone.runtime.recorder.startRecording('ride');

  await cacheSegments(phone, [LONG]);

  expect(await readTimes('Long')).toEqual({bestS: 200, recentS: 250});
});

it('publishes an effort before older activities are searched', async () => {
  const {repositories, store} = phone.runtime;
  const {listActivityEfforts} = segmentsApi.endpoints;
  await store.dispatch(listActivityEfforts.initiate('slow'));
  jest
    .spyOn(repositories.activities, 'listSamples')
    .mockResolvedValueOnce(createTrackSamples(ROAD, 8, 5))
    .mockReturnValueOnce(new Promise(() => {}));

  cacheSegments(phone, [LONG]);

  await waitUntil(() =>
    expect(
      listActivityEfforts.select('slow')(store.getState()).data,
    ).toHaveLength(2),
  );
});
