import memoize from 'lodash/memoize';
import {parseReplayRows} from '../../dev/replay/parseReplayRows';
import {replayRecording} from '../../dev/replay/replayRecording';
import {EXPECTED, readCorpusFile} from './corpusFiles';

const OUTDOOR_FILE_NAMES = Object.keys(EXPECTED.activities).filter(
  fileName => EXPECTED.activities[fileName].isOutdoor,
);

function listFilesWithTotal(field) {
  return Object.keys(EXPECTED.activities).filter(
    fileName => EXPECTED.activities[fileName].deviceTotals[field] > 0,
  );
}

const replayFile = memoize(async fileName => {
  const {replayCsv, sport, isOutdoor} = EXPECTED.activities[fileName];
  const cyclingSport = isOutdoor ? 'ride' : 'indoorRide';
  const {activity} = await replayRecording(
    parseReplayRows(readCorpusFile(replayCsv)),
    {
      sport: sport === 'running' ? 'run' : cyclingSport,
      weightKg: 75,
      isAutoPauseEnabled: false,
    },
  );
  return activity;
});

async function measureRelativeError(fileName, field) {
  const activity = await replayFile(fileName);
  return Math.abs(
    activity[field] / EXPECTED.activities[fileName].deviceTotals[field] - 1,
  );
}

async function listSortedAscentErrors() {
  const errors = await Promise.all(
    OUTDOOR_FILE_NAMES.map(fileName =>
      measureRelativeError(fileName, 'ascentM'),
    ),
  );
  return errors.sort((first, second) => first - second);
}

it.each(OUTDOOR_FILE_NAMES)(
  "measures %s within 1%% of the head unit's distance",
  async fileName => {
    expect(await measureRelativeError(fileName, 'distanceM')).toBeLessThan(
      0.01,
    );
  },
);

it("measures ascent within 5% of the head unit's at the median", async () => {
  const errors = await listSortedAscentErrors();

  expect(errors[Math.floor(errors.length / 2)]).toBeLessThan(0.05);
});

it("measures ascent within 20% of the head unit's on all but one recording", async () => {
  const errors = await listSortedAscentErrors();

  expect(errors.at(-2)).toBeLessThan(0.2);
});

it.each(listFilesWithTotal('avgPowerW'))(
  "measures %s within 2%% of the head unit's average power",
  async fileName => {
    expect(await measureRelativeError(fileName, 'avgPowerW')).toBeLessThan(
      0.02,
    );
  },
);

it.each(listFilesWithTotal('normalizedPowerW'))(
  "measures %s within 2.5%% of the head unit's weighted power",
  async fileName => {
    const {weightedPowerW} = await replayFile(fileName);
    const {normalizedPowerW} = EXPECTED.activities[fileName].deviceTotals;

    expect(Math.abs(weightedPowerW / normalizedPowerW - 1)).toBeLessThan(0.025);
  },
);

it.each(listFilesWithTotal('avgHr'))(
  "measures %s within 2 bpm of the head unit's average heart rate",
  async fileName => {
    const {avgHr} = await replayFile(fileName);
    const expectedHr = EXPECTED.activities[fileName].deviceTotals.avgHr;

    expect(Math.abs(avgHr - expectedHr)).toBeLessThan(2);
  },
);
