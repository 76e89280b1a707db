import type {Sport} from '../sport';
import {CADENCE_METRICS} from './families/cadence';
import {CLIMB_METRICS} from './families/climb';
import {DEVICE_METRICS} from './families/device';
import {DISTANCE_METRICS} from './families/distance';
import {ELEVATION_METRICS} from './families/elevation';
import {ENERGY_METRICS} from './families/energy';
import {ESTIMATED_POWER_METRICS} from './families/estimatedPower';
import {FOOTPOD_METRICS} from './families/footpod';
import {HEART_RATE_METRICS} from './families/heartRate';
import {MAP_METRICS} from './families/map';
import {NAVIGATION_METRICS} from './families/navigation';
import {PACE_METRICS} from './families/pace';
import {PEDALING_METRICS} from './families/pedaling';
import {POWER_METRICS} from './families/power';
import {RADAR_METRICS} from './families/radar';
import {SEGMENT_METRICS} from './families/segment';
import {SENSOR_BATTERY_METRICS} from './families/sensorBatteries';
import {SHIFTING_METRICS} from './families/shifting';
import {SPEED_METRICS} from './families/speed';
import {TIME_METRICS} from './families/time';
import {TIRE_METRICS} from './families/tires';
import {TRAINER_METRICS} from './families/trainer';
import {WEATHER_METRICS} from './families/weather';
import {WORKOUT_METRICS} from './families/workout';
import type {Metric} from './metric';

export const METRIC_CATALOG: readonly Metric[] = [
  ...TIME_METRICS,
  ...DISTANCE_METRICS,
  ...SPEED_METRICS,
  ...PACE_METRICS,
  ...FOOTPOD_METRICS,
  ...HEART_RATE_METRICS,
  ...POWER_METRICS,
  ...ESTIMATED_POWER_METRICS,
  ...PEDALING_METRICS,
  ...CADENCE_METRICS,
  ...ELEVATION_METRICS,
  ...CLIMB_METRICS,
  ...MAP_METRICS,
  ...NAVIGATION_METRICS,
  ...WORKOUT_METRICS,
  ...TRAINER_METRICS,
  ...SEGMENT_METRICS,
  ...RADAR_METRICS,
  ...SHIFTING_METRICS,
  ...TIRE_METRICS,
  ...WEATHER_METRICS,
  ...ENERGY_METRICS,
  ...DEVICE_METRICS,
  ...SENSOR_BATTERY_METRICS,
];

const METRICS_BY_KEY = new Map(
  METRIC_CATALOG.map(metric => [metric.key, metric]),
);

export function getMetric(key: string): Metric {
  const metric = METRICS_BY_KEY.get(key);
  if (metric === undefined) {
    throw new RangeError(`key must be in METRIC_CATALOG, received ${key}`);
  }
  return metric;
}

/** Returns what a tile with `key` shows for `sport`, or nothing if it cannot apply. */
export function resolveMetric(key: string, sport: Sport): Metric | undefined {
  const {runKey} = getMetric(key);
  const metric = getMetric(sport === 'run' && runKey ? runKey : key);
  return metric.sports.includes(sport) ? metric : undefined;
}
