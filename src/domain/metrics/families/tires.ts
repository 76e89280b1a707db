import {TIRE_POSITIONS, type TirePosition} from '../../sensors/sensor';
import {type SensorValues, suppliesRole} from '../../sensors/sensorValues';
import {CYCLING_SPORTS} from '../../sport';
import {defineFamily, type MetricDefinition} from '../metric';
import type {MetricContext} from '../metricContext';

/** Sensors on another bike can have the same position, but are out of range. */
function findTire(
  {sensors}: MetricContext,
  position: TirePosition,
): SensorValues | undefined {
  return sensors?.devices.find(
    ({tirePosition, values}) =>
      tirePosition === position && suppliesRole(values, 'tire'),
  )?.values;
}

function defineTireMetrics(position: TirePosition): MetricDefinition[] {
  return [
    {
      key: `${position}TirePressure`,
      quantity: 'pressure',
      getValue: context => findTire(context, position)?.tirePressurePa,
    },
    {
      key: `${position}TireTemperature`,
      quantity: 'temperature',
      getValue: context => findTire(context, position)?.tireTemperatureC,
    },
  ];
}

export const TIRE_METRICS = defineFamily(
  {family: 'tires', sports: CYCLING_SPORTS},
  TIRE_POSITIONS.flatMap(defineTireMetrics),
);
