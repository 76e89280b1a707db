import {isOutdoorSport, OUTDOOR_SPORTS} from '../../sport';
import {divideValues} from '../arithmetic';
import {defineFamily, definePerScope} from '../metric';
import type {MetricContext} from '../metricContext';

/** False on an indoor ride until a speed sensor or a trainer has reported. */
export function hasDistanceSource({
  activity,
  recording,
}: MetricContext): boolean {
  return (
    isOutdoorSport(activity.sport) ||
    recording.activityStatistics.speedMs !== undefined
  );
}

function getAverageLapDistanceM(context: MetricContext): number | undefined {
  const {activityStatistics, lapStatistics, lapCount} = context.recording;
  return hasDistanceSource(context)
    ? divideValues(
        activityStatistics.distanceM - lapStatistics.distanceM,
        lapCount,
      )
    : undefined;
}

export const DISTANCE_METRICS = defineFamily({family: 'distance'}, [
  ...definePerScope({
    key: 'distance',
    quantity: 'distance',
    getValue: ({distanceM}, context) =>
      hasDistanceSource(context) ? distanceM : undefined,
  }),
  {
    key: 'avgLapDistance',
    quantity: 'distance',
    getValue: getAverageLapDistanceM,
  },
  {
    key: 'uphillDistance',
    quantity: 'distance',
    sports: OUTDOOR_SPORTS,
    getValue: ({analysis}) => analysis?.terrain?.uphill.distanceM,
  },
  {
    key: 'downhillDistance',
    quantity: 'distance',
    sports: OUTDOOR_SPORTS,
    getValue: ({analysis}) => analysis?.terrain?.downhill.distanceM,
  },
]);
