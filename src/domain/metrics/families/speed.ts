import {getAverageSpeedMs} from '../../activity/statistics';
import type {Recording} from '../../recording/recording';
import {CYCLING_SPORTS} from '../../sport';
import {divideValues} from '../arithmetic';
import {getSmoothedSpeedMs} from '../currentValues';
import {
  defineFamily,
  definePerScope,
  definePerWindow,
  defineWithChart,
} from '../metric';
import type {MetricContext} from '../metricContext';

export const SPEED_WINDOWS_S = [5, 30];

/** Returns the average speed with the pauses included. */
export function getOverallSpeedMs({
  activityStatistics,
  sample,
}: Recording): number | undefined {
  return (
    activityStatistics.speedMs &&
    divideValues(activityStatistics.distanceM, sample.t)
  );
}

function getSpeedAboveAverageMs({
  recording,
}: MetricContext): number | undefined {
  const {speedMs} = recording.sample;
  const averageMs = getAverageSpeedMs(recording.activityStatistics);
  return speedMs === undefined || averageMs === undefined
    ? undefined
    : speedMs - averageMs;
}

export const SPEED_METRICS = defineFamily(
  {family: 'speed', sports: CYCLING_SPORTS},
  [
    ...defineWithChart({
      key: 'speed',
      runKey: 'pace',
      quantity: 'speed',
      getValue: ({recording}) => recording.sample.speedMs,
    }),
    ...definePerWindow(SPEED_WINDOWS_S, {
      key: 'speed',
      runKey: 'pace',
      quantity: 'speed',
      getValue: (windowS, {recording}) =>
        getSmoothedSpeedMs(recording, windowS),
    }),
    ...definePerScope({
      key: 'avgSpeed',
      runKey: 'avgPace',
      quantity: 'speed',
      getValue: getAverageSpeedMs,
    }),
    ...definePerScope({
      key: 'maxSpeed',
      runKey: 'bestPace',
      quantity: 'speed',
      getValue: statistics => statistics.speedMs?.max,
    }),
    {
      key: 'overallSpeed',
      runKey: 'overallPace',
      quantity: 'speed',
      getValue: ({recording}) => getOverallSpeedMs(recording),
    },
    {
      key: 'speedAboveAverage',
      quantity: 'speed',
      getValue: getSpeedAboveAverageMs,
    },
  ],
);
