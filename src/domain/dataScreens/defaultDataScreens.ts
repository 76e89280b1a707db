import type {MetricTile, TileArrangement, TileSize} from './dataScreen';

interface DefaultDataScreen extends TileArrangement {
  /** Also the translation key of its name. */
  id: 'overview' | 'lap' | 'details';
}

function createTiles(size: TileSize, metricKeys: string[]): MetricTile[] {
  return metricKeys.map(metricKey => ({metricKey, size}));
}

export const DEFAULT_DATA_SCREENS: readonly DefaultDataScreen[] = [
  {
    id: 'overview',
    layout: 'twoColumns',
    tiles: [
      ...createTiles('l', ['speed']),
      ...createTiles('m', [
        'distance',
        'movingTime',
        'avgSpeed',
        'calories',
        'ascent',
        'grade',
      ]),
    ],
  },
  {
    id: 'lap',
    layout: 'twoColumns',
    tiles: [
      ...createTiles('l', ['movingTimeLap']),
      ...createTiles('m', [
        'distanceLap',
        'avgSpeedLap',
        'movingTimeLastLap',
        'avgSpeedLastLap',
        'speed',
        'lapNumber',
      ]),
    ],
  },
  {
    id: 'details',
    layout: 'threeColumns',
    tiles: createTiles('s', [
      'speed',
      'avgSpeed',
      'maxSpeed',
      'distance',
      'movingTime',
      'timeOfDay',
      'elevation',
      'ascent',
      'descent',
      'grade',
      'maxGrade',
      'avgAscentRate',
      'calories',
      'elapsedTime',
      'pausedTime',
    ]),
  },
];

export const DEFAULT_INTERVAL_SCREEN: TileArrangement = {
  layout: 'threeColumns',
  tiles: createTiles('s', ['speed', 'distanceLap', 'movingTime']),
};
