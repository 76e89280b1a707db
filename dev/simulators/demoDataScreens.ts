import type {AppStore} from '../../src/core/createStore';
import {
  saveDataScreen,
  selectDataScreens,
} from '../../src/core/slices/dataScreens.slice';
import type {
  MetricTile,
  TileSize,
} from '../../src/domain/dataScreens/dataScreen';

export function createTiles(
  size: TileSize,
  metricKeys: string[],
): MetricTile[] {
  return metricKeys.map(metricKey => ({metricKey, size}));
}

export const FULL_SCREEN_TILES = createTiles(
  's',
  [
    ['speed', 'avgSpeed', 'maxSpeedLastLap'],
    ['distance', 'movingTime', 'timeOfDay'],
    ['power3s', 'peakPower20min', 'weightedPower'],
    ['heartRate', 'avgHeartRate', 'cadence'],
    ['elevation', 'ascent', 'grade'],
    ['movingTimeLap', 'distanceLap', 'avgPowerLap'],
    ['calories', 'gear', 'wPrimeBalance'],
    ['headwind', 'temperature', 'sunset'],
  ].flat(),
);

export const GRAPHIC_SCREEN_TILES = [
  ...createTiles('m', [
    'powerZoneBars',
    'heartRateZoneBars',
    'gearDiagram',
    'windDial',
    'heartRateChart',
    'cadenceChart',
  ]),
  ...createTiles('l', ['elevationProfile']),
  ...createTiles('s', ['speedChart', 'estPower3s', 'heading']),
];

/** Replaces the tiles of the first data screen. */
export function setFirstScreenTiles(
  store: AppStore,
  tiles: MetricTile[],
): void {
  const [screen] = selectDataScreens(store.getState());
  store.dispatch(saveDataScreen({...screen, layout: 'mixed', tiles}));
}
