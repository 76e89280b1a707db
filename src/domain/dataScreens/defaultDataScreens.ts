import {
  INTERVAL_SCREEN_ID,
  type MetricTile,
  type TileArrangement,
  type TileSize,
} from './dataScreen';

export interface DefaultDataScreen extends TileArrangement {
  /** Also the translation key of its name. */
  id: 'overview' | 'laps' | 'map' | typeof INTERVAL_SCREEN_ID;
}

function createTile(
  size: TileSize,
  metricKey: string,
  ...fallbackKeys: string[]
): MetricTile {
  return {metricKey, size, fallbackKeys};
}

export const DEFAULT_DATA_SCREENS: readonly DefaultDataScreen[] = [
  {
    id: 'overview',
    layout: 'twoColumns',
    tiles: [
      createTile('l', 'speed', 'power3s', 'heartRate', 'movingTime'),
      createTile('m', 'power3s', 'avgSpeed', 'weightedPower', 'maxHeartRate'),
      createTile('m', 'heartRate', 'grade', 'avgSpeed', 'maxSpeed', 'maxPower'),
      createTile('m', 'distance', 'movingTimeLap'),
      createTile('m', 'movingTime'),
      createTile('m', 'cadence', 'calories'),
      createTile('m', 'ascent', 'avgPower', 'timeOfDay'),
      createTile('l', 'powerChart', 'heartRateChart', 'speedChart'),
    ],
  },
  {
    id: 'laps',
    layout: 'mixed',
    tiles: [
      createTile('m', 'movingTimeLap'),
      createTile('m', 'distanceLap', 'movingTimeLastLap'),
      createTile('s', 'avgSpeedLap', 'avgCadenceLap'),
      createTile('s', 'avgPowerLap', 'ascentLap', 'caloriesLap'),
      createTile('s', 'avgHeartRateLap', 'lapNumber'),
      createTile('s', 'avgSpeed', 'avgCadence'),
      createTile('s', 'avgPower', 'avgGradeAdjustedPace', 'avgAscentRate'),
      createTile('s', 'avgHeartRate', 'elapsedTime'),
      createTile('s', 'maxSpeed', 'maxCadence'),
      createTile('s', 'weightedPower', 'maxGrade'),
      createTile('s', 'maxHeartRate', 'pausedTime'),
      createTile('s', 'elevation', 'maxPower'),
      createTile('s', 'descent', 'avgCadence'),
      createTile('s', 'calories'),
      createTile('s', 'timeOfDay'),
      createTile('s', 'sunset', 'startTime'),
      createTile('s', 'phoneBattery'),
    ],
  },
  {
    id: 'map',
    layout: 'threeColumns',
    tiles: [
      createTile('l', 'map', 'powerChart', 'speedChart', 'movingTime'),
      createTile(
        'l',
        'climbProfile',
        'elevationProfile',
        'heartRateChart',
        'cadenceChart',
      ),
      createTile('s', 'speed', 'power3s', 'movingTimeLap'),
      createTile('s', 'grade', 'heartRate', 'cadence'),
      createTile('s', 'arrivalTime', 'distance', 'movingTime', 'elapsedTime'),
    ],
  },
];

export const DEFAULT_INTERVAL_SCREEN: DefaultDataScreen = {
  id: INTERVAL_SCREEN_ID,
  layout: 'threeColumns',
  tiles: [
    createTile('s', 'heartRate', 'movingTime'),
    createTile('s', 'cadence', 'distance', 'timeOfDay'),
    createTile('s', 'avgPowerLap', 'avgEstPowerLap', 'avgPaceLap', 'stepAvgHr'),
  ],
};
