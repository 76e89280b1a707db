import {SPORTS} from '../sport';
import {
  DEFAULT_DATA_SCREENS,
  DEFAULT_INTERVAL_SCREEN,
} from './defaultDataScreens';
import {getSportIndependentKey, resolveTiles} from './resolveTiles';
import {TILE_SOURCES} from './tileSources';

const [OVERVIEW] = DEFAULT_DATA_SCREENS;

const SOURCE_SUBSETS = TILE_SOURCES.reduce(
  (subsets, source) => subsets.flatMap(subset => [subset, [...subset, source]]),
  [[]],
);

const ALL_CONDITIONS = SPORTS.flatMap(sport =>
  SOURCE_SUBSETS.filter(
    sources => sport === 'indoorRide' || sources.includes('speedMs'),
  ).map(sources => ({sport, sources})),
);

function listKeys(tiles, sport, sources = ['speedMs']) {
  return resolveTiles(tiles, {sport, sources}).map(({metricKey}) => metricKey);
}

it('keeps a chosen metric without its sensor', () => {
  expect(listKeys([{metricKey: 'power', size: 'm'}], 'ride')).toEqual([
    'power',
  ]);
});

it('keeps the stored index after a tile is left out', () => {
  const tiles = ['power', 'speed'].map(metricKey => ({metricKey, size: 'm'}));

  expect(resolveTiles(tiles, {sport: 'run', sources: []})).toEqual([
    {metricKey: 'pace', size: 'm', storedIndex: 1},
  ]);
});

it('fills the overview from GPS on a ride without sensors', () => {
  expect(listKeys(OVERVIEW.tiles, 'ride').join(' ')).toBe(
    'speed avgSpeed grade distance movingTime calories ascent speedChart',
  );
});

it('shows the sensors in the overview of a ride that has them', () => {
  expect(listKeys(OVERVIEW.tiles, 'ride', TILE_SOURCES).join(' ')).toBe(
    'speed power3s heartRate distance movingTime cadence ascent powerChart',
  );
});

it('shows only times in the overview of an indoor ride without sensors', () => {
  expect(listKeys(OVERVIEW.tiles, 'indoorRide', []).join(' ')).toBe(
    'movingTime movingTimeLap timeOfDay',
  );
});

describe.each([...DEFAULT_DATA_SCREENS, DEFAULT_INTERVAL_SCREEN])(
  'the default screen $id',
  ({tiles}) => {
    const keyLists = ALL_CONDITIONS.map(({sport, sources}) =>
      listKeys(tiles, sport, sources),
    );

    it('never shows a metric twice', () => {
      expect(keyLists.filter(keys => new Set(keys).size < keys.length)).toEqual(
        [],
      );
    });

    it('always has at least two tiles', () => {
      expect(keyLists.filter(keys => keys.length < 2)).toEqual([]);
    });
  },
);

it.each([
  ['avgPaceLap', 'avgSpeedLap'],
  ['stepRate', 'cadence'],
  ['gradeAdjustedPace', 'gradeAdjustedPace'],
])('stores %s as %s', (metricKey, expected) => {
  expect(getSportIndependentKey(metricKey)).toBe(expected);
});
