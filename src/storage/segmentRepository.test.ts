import times from 'lodash/times';
import {
  cacheSegments,
  createSegment,
  createTrackSamples,
  importTrack,
  ROAD,
} from '../../__tests__/support/segmentFixtures';
import {launchPhone} from '../../dev/simulators/simulatedPhone';

const SEGMENT = createSegment();
let phone;
let repository;

beforeEach(async () => {
  phone = await launchPhone();
  repository = phone.runtime.repositories.segments;
});

function createCopies(count: number) {
  return times(count, index => ({...SEGMENT, id: `copy-${index}`}));
}

it('lists more segments than one page holds', async () => {
  await cacheSegments(phone, createCopies(450));

  expect(await repository.listSegments()).toHaveLength(450);
});

it('keeps the efforts of a renamed segment', async () => {
  await cacheSegments(phone, [SEGMENT]);
  await importTrack(phone, createTrackSamples(ROAD, 10, 5));

  await repository.updateCache({
    segments: [{...SEGMENT, name: 'Renamed'}],
    removedIds: [],
    starredIds: [],
    timeMs: 1,
  });

  expect(await repository.findSegment(SEGMENT.id)).toMatchObject({
    name: 'Renamed',
    best: {elapsedS: expect.closeTo(100, 0)},
  });
});

it.each([
  ['evicts a community', 'community', [], false],
  ['keeps a starred', 'community', [SEGMENT.id], true],
  ['keeps an own', 'own', [], true],
])(
  '%s segment when 5,000 newer ones arrive',
  async (_outcome, source, starredIds, isKept) => {
    await cacheSegments(phone, [{...SEGMENT, source}]);

    await repository.updateCache({
      segments: createCopies(5000),
      removedIds: [],
      starredIds,
      timeMs: 1,
    });

    expect((await repository.findSegment(SEGMENT.id)) !== undefined).toBe(
      isKept,
    );
  },
);
