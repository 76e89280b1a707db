import range from 'lodash/range';
import seedrandom from 'seedrandom';
import {parseReplayRows} from '../../dev/replay/parseReplayRows';
import {replayRecording} from '../../dev/replay/replayRecording';
import {hasPosition, measureDistanceM} from '../../src/domain/geo/point';
import {measurePath} from '../../src/domain/routes/routePath';
import {cutSegment} from '../../src/domain/segments/cutSegment';
import {completeTask} from '../../src/domain/task';
import {cacheSegments, createSegment} from '../support/segmentFixtures';
import {EXPECTED, readCorpusFile} from './corpusFiles';

const SEGMENT_COUNT = 40;
const MIN_SPEED_MS = 1.5;
const ACTIVITIES = Object.values(EXPECTED.activities).filter(
  ({isOutdoor}) => isOutdoor,
);

/** At a stop, a position has no single true time. */
function isMovingAround(rows, index) {
  return range(index - 5, index + 5).every(rowIndex => {
    const [from, to] = [rows[rowIndex], rows[rowIndex + 1]];
    return (
      from && to && measureDistanceM(from, to) / (to.t - from.t) > MIN_SPEED_MS
    );
  });
}

/** Cuts stretches of 60 to 1,260 rows at seeded positions. */
function cutSegments(allRows, sport) {
  const generateRandom = seedrandom('segments');
  const {points, distancesM} = completeTask(
    measurePath(allRows.filter(hasPosition)),
  );
  const rows = points.map((row, index) => ({
    ...row,
    distanceM: distancesM[index],
  }));
  const cuts = [];
  while (cuts.length < SEGMENT_COUNT) {
    const startIndex = Math.floor(generateRandom() * rows.length);
    const endIndex = startIndex + 60 + Math.floor(generateRandom() * 1200);
    if (isMovingAround(rows, startIndex) && isMovingAround(rows, endIndex)) {
      const stretch = rows.slice(startIndex, endIndex + 1);
      cuts.push({
        segment: createSegment(stretch, {
          ...completeTask(cutSegment(stretch)),
          name: `${startIndex}-${endIndex}`,
          sport,
        }),
        expectedStartT: rows[startIndex].t - allRows[0].t + 1,
        expectedS: rows[endIndex].t - rows[startIndex].t,
      });
    }
  }
  return cuts;
}

const results = [];

// The source of the figures in docs/segments.md.
afterAll(() => console.table(results));

it.each(ACTIVITIES)(
  'times each segment cut from $replayCsv within 1 s',
  async ({replayCsv, sport: fitSport}) => {
    const sport = fitSport === 'running' ? 'run' : 'ride';
    const rows = parseReplayRows(readCorpusFile(replayCsv));
    const cuts = cutSegments(rows, sport);
    const {activity, phone} = await replayRecording(rows, {
      sport,
      weightKg: 75,
      isAutoPauseEnabled: true,
    });

    await cacheSegments(
      phone,
      cuts.map(({segment}) => segment),
    );

    const efforts =
      await phone.runtime.repositories.efforts.listActivityEfforts(activity.id);
    const errors = cuts.map(({segment, expectedStartT, expectedS}) => {
      const matches = efforts.filter(
        ({segmentId, startT}) =>
          segmentId === segment.id && Math.abs(startT - expectedStartT) < 30,
      );
      const errorS =
        matches.length === 1
          ? Math.abs(matches[0].elapsedS - expectedS)
          : Infinity;
      return {id: segment.id, errorS};
    });
    results.push({
      replayCsv,
      maxErrorS: Math.max(...errors.map(({errorS}) => errorS)),
    });
    expect(errors.filter(({errorS}) => errorS > 1)).toEqual([]);
  },
);
