import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';
import pick from 'lodash/pick';
import {parseReplayRows} from '../../dev/replay/parseReplayRows';
import {replayRecording} from '../../dev/replay/replayRecording';
import {DEFAULT_BIKE_SETUP} from '../../src/domain/bike';
import {EXPECTED, readCorpusFile} from './corpusFiles';

const DEFAULT_WEIGHT_KG = 75;
const RIDES = Object.values(EXPECTED.activities).filter(
  ({isOutdoor, nonEmptyCounts}) => isOutdoor && nonEmptyCounts.powerW > 0,
);

/** Records `rows` without sensors, adds the estimate, and returns it by the time of its row. */
async function estimateRows(rows, weightKg) {
  const {activity, phone} = await replayRecording(
    rows.map(row => pick(row, 't', 'lat', 'lon', 'ele', 'speedMs')),
    {sport: 'ride', weightKg, isAutoPauseEnabled: false},
  );
  const {activities, repositories} = phone.runtime;
  await activities.setEstimatedPower(activity.id, DEFAULT_BIKE_SETUP);
  const samples = await repositories.activities.listSamples(activity.id);
  return new Map(
    samples.map(({t, estPowerW}) => [rows[0].t + t - 1, estPowerW]),
  );
}

async function measureError({replayCsv, weightKg}) {
  const rows = parseReplayRows(readCorpusFile(replayCsv));
  const estimatesW = await estimateRows(rows, weightKg ?? DEFAULT_WEIGHT_KG);
  const seconds = rows
    .map(({t, powerW}) => ({powerW, errorW: estimatesW.get(t) - powerW}))
    .filter(({errorW}) => Number.isFinite(errorW));
  const measuredW = meanBy(seconds, 'powerW');
  const errorW = meanBy(seconds, 'errorW');
  return {
    replayCsv,
    errorPct: (100 * errorW) / measuredW,
    minuteErrorW: meanBy(chunk(seconds, 60), minute =>
      Math.abs(meanBy(minute, 'errorW')),
    ),
  };
}

const results = [];

beforeAll(async () => {
  for (const ride of RIDES) {
    results.push(await measureError(ride));
  }
});

it('estimates the average of each ride within 25% of the power meter', () => {
  const errorsPct = results.map(({errorPct}) => Math.abs(errorPct));

  expect(errorsPct).toHaveLength(6);
  expect(Math.max(...errorsPct)).toBeLessThan(25);
});

it.each([
  ['edge1000', -8.2, 34],
  ['edge_mtb', -22.2, 42],
  ['edge510', 4.2, 27],
  ['edge810', -10.5, 56],
  ['elemnt', -9.2, 32],
  ['karoo2', 1.9, 32],
])(
  'has the errors for %s that docs/analysis.md states',
  (device, errorPct, minuteErrorW) => {
    expect(
      results.find(({replayCsv}) => replayCsv.includes(device)),
    ).toMatchObject({
      errorPct: expect.closeTo(errorPct, 0),
      minuteErrorW: expect.closeTo(minuteErrorW, 0),
    });
  },
);

it('estimates a minute within 45 W of the power meter on average', () => {
  expect(meanBy(results, 'minuteErrorW')).toBeLessThan(45);
});
