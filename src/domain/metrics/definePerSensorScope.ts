import type {SensorStatistics} from '../sensors/sensorStatistics';
import {type MetricDefinition, SCOPES} from './metric';

interface ScopedDefinition extends Omit<MetricDefinition, 'getValue'> {
  getValue(statistics: SensorStatistics): number | undefined;
}

/** Like `definePerScope`, for the totals of values that samples do not store. */
export function definePerSensorScope(
  definition: ScopedDefinition,
): MetricDefinition[] {
  return SCOPES.map(({keySuffix, field}) => ({
    ...definition,
    key: definition.key + keySuffix,
    getValue: ({sensors}) => {
      const statistics = sensors?.totals[field];
      return statistics && definition.getValue(statistics);
    },
  }));
}
