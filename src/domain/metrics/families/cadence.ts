import upperFirst from 'lodash/upperFirst';
import {getAverage} from '../../activity/aggregate';
import {getAverageSpeedMs} from '../../activity/statistics';
import {CYCLING_SPORTS} from '../../sport';
import {divideValues} from '../arithmetic';
import {
  defineFamily,
  definePerScope,
  defineWithChart,
  type MetricDefinition,
} from '../metric';

const SECONDS_PER_MINUTE = 60;

/** `Sample.cadence` is crank revolutions on a bike and steps on a run. */
function defineRateMetrics(
  quantity: 'cadence' | 'stepRate',
  countKey: string,
): MetricDefinition[] {
  return [
    ...defineWithChart({
      key: quantity,
      runKey: 'stepRate',
      quantity,
      getValue: ({recording}) => recording.sample.cadence,
    }),
    ...definePerScope({
      key: `avg${upperFirst(quantity)}`,
      runKey: 'avgStepRate',
      quantity,
      getValue: ({cadence}) => getAverage(cadence),
    }),
    ...definePerScope({
      key: `max${upperFirst(quantity)}`,
      runKey: 'maxStepRate',
      quantity,
      getValue: ({cadence}) => cadence?.max,
    }),
    {
      key: countKey,
      runKey: 'runningStepCount',
      quantity: 'count',
      getValue: ({recording}) =>
        divideValues(
          recording.activityStatistics.cadence?.sum,
          SECONDS_PER_MINUTE,
        ),
    },
  ];
}

function getStrideLengthM(
  speedMs: number | undefined,
  stepRate: number | undefined,
): number | undefined {
  return divideValues(speedMs, divideValues(stepRate, SECONDS_PER_MINUTE));
}

export const CADENCE_METRICS = [
  ...defineFamily({family: 'cadence', sports: CYCLING_SPORTS}, [
    ...defineRateMetrics('cadence', 'pedalStrokeCount'),
    {
      key: 'coastingTime',
      quantity: 'duration',
      getValue: ({recording, analysis}) =>
        recording.activityStatistics.cadence && analysis?.coastingS,
    },
  ]),
  ...defineFamily({family: 'cadence', sports: ['run']}, [
    ...defineRateMetrics('stepRate', 'runningStepCount'),
    {
      key: 'strideLength',
      quantity: 'strideLength',
      getValue: ({recording: {sample}}) =>
        getStrideLengthM(sample.speedMs, sample.cadence),
    },
    ...definePerScope({
      key: 'avgStrideLength',
      quantity: 'strideLength',
      getValue: statistics =>
        getStrideLengthM(
          getAverageSpeedMs(statistics),
          getAverage(statistics.cadence),
        ),
    }),
  ]),
];
