import type {Statistics} from '../../activity/statistics';
import {CYCLING_SPORTS} from '../../sport';
import {SECONDS_PER_HOUR} from '../../units';
import {divideValues} from '../arithmetic';
import {defineFamily, definePerScope} from '../metric';
import type {MetricContext} from '../metricContext';
import {hasDistanceSource} from './distance';

function getCalories(
  {calories}: Statistics,
  context: MetricContext,
): number | undefined {
  const {hr, powerW} = context.recording.activityStatistics;
  return hr || powerW || hasDistanceSource(context) ? calories : undefined;
}

export const ENERGY_METRICS = defineFamily({family: 'energy'}, [
  ...definePerScope({
    key: 'calories',
    quantity: 'calories',
    getValue: getCalories,
  }),
  ...definePerScope({
    key: 'caloriesPerHour',
    quantity: 'calories',
    getValue: (statistics, context) =>
      divideValues(
        getCalories(statistics, context),
        statistics.movingS / SECONDS_PER_HOUR,
      ),
  }),
  ...definePerScope({
    key: 'work',
    quantity: 'work',
    sports: CYCLING_SPORTS,
    getValue: ({powerW}) => powerW?.sum,
  }),
  {
    key: 'workAboveFtp',
    quantity: 'work',
    sports: CYCLING_SPORTS,
    getValue: ({analysis}) => analysis?.power?.reserve?.workAboveFtpJ,
  },
]);
