import min from 'lodash/min';
import type {SensorType} from '../../sensors/sensor';
import {appliesToSport} from '../../sensors/sources';
import {SPORTS} from '../../sport';
import {defineFamily, type MetricDefinition} from '../metric';

/** Of several sensors of one type, the metric shows the lowest level. */
function defineBatteryMetric(type: SensorType): MetricDefinition {
  return {
    key: `${type}SensorBattery`,
    quantity: 'percent',
    sports: SPORTS.filter(sport => appliesToSport(type, sport)),
    getValue: ({sensors}) =>
      min(
        sensors?.devices
          .filter(device => device.type === type)
          .map(({values}) => values.batteryPct),
      ),
  };
}

export const SENSOR_BATTERY_METRICS = defineFamily(
  {family: 'device'},
  (['hr', 'power', 'radar', 'shifting', 'footpod', 'glasses'] as const).map(
    defineBatteryMetric,
  ),
);
