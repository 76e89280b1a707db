import {getAverage} from '../../activity/aggregate';
import {getWeightedPowerW} from '../../activity/statistics';
import {CYCLING_SPORTS} from '../../sport';
import {divideValues, getPercentage} from '../arithmetic';
import {defineFamily, definePerScope, defineWithChart} from '../metric';
import {
  defineCurrentZone,
  defineZoneTimes,
  type ZoneSource,
} from '../zoneMetrics';

const ZONE_COUNT = 5;

export const HEART_RATE_ZONE_SOURCE: ZoneSource = {
  kind: 'hr',
  getValue: ({recording}) => recording.sample.hr,
  getDurations: ({recording: {activityStatistics}}) =>
    activityStatistics.hr && activityStatistics.hrZoneS,
};

export const HEART_RATE_METRICS = defineFamily({family: 'heartRate'}, [
  ...defineWithChart({
    key: 'heartRate',
    quantity: 'heartRate',
    zoneKind: 'hr',
    getValue: HEART_RATE_ZONE_SOURCE.getValue,
  }),
  ...definePerScope({
    key: 'avgHeartRate',
    quantity: 'heartRate',
    getValue: ({hr}) => getAverage(hr),
  }),
  ...definePerScope({
    key: 'maxHeartRate',
    quantity: 'heartRate',
    getValue: ({hr}) => hr?.max,
  }),
  ...definePerScope({
    key: 'minHeartRate',
    quantity: 'heartRate',
    getValue: ({hr}) => hr?.min,
  }),
  {
    key: 'heartRatePctMax',
    quantity: 'percent',
    getValue: ({recording, activity}) =>
      getPercentage(recording.sample.hr, activity.athlete.maxHr),
  },
  ...definePerScope({
    key: 'avgHeartRatePctMax',
    quantity: 'percent',
    getValue: ({hr}, {activity}) =>
      getPercentage(getAverage(hr), activity.athlete.maxHr),
  }),
  ...defineCurrentZone('heartRate', HEART_RATE_ZONE_SOURCE),
  ...defineZoneTimes('heartRate', HEART_RATE_ZONE_SOURCE, ZONE_COUNT),
  {
    key: 'efficiency',
    quantity: 'ratio',
    sports: CYCLING_SPORTS,
    getValue: ({recording: {activityStatistics}}) =>
      divideValues(
        getWeightedPowerW(activityStatistics),
        getAverage(activityStatistics.hr),
      ),
  },
  {
    key: 'decoupling',
    quantity: 'percent',
    getValue: ({analysis}) => analysis?.decouplingPct,
  },
]);
