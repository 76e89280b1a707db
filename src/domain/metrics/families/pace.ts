import {getRunningCostFactor} from '../../activity/gradeAdjustment';
import {getAverageSpeedMs} from '../../activity/statistics';
import {
  convertSpeedToPace,
  HALF_MARATHON_M,
  MARATHON_M,
  METERS_PER_KILOMETER,
} from '../../units';
import {divideValues, getPercentage} from '../arithmetic';
import {getCurrentGradePct, getSmoothedSpeedMs} from '../currentValues';
import {
  defineFamily,
  definePerScope,
  definePerWindow,
  defineWithChart,
  type MetricDefinition,
} from '../metric';
import type {MetricContext} from '../metricContext';
import {getOverallSpeedMs, SPEED_WINDOWS_S} from './speed';

/** The longest average that still shows a change of pace within 15 s. */
const PACE_WINDOW_S = 15;

const RACE_DISTANCES_M = {
  projected5k: 5000,
  projected10k: 10_000,
  projectedHalfMarathon: HALF_MARATHON_M,
  projectedMarathon: MARATHON_M,
};

function getGradeAdjustedPace({recording}: MetricContext): number | undefined {
  const speedMs = getSmoothedSpeedMs(recording, PACE_WINDOW_S);
  const gradePct = getCurrentGradePct(recording);
  return speedMs === undefined || gradePct === undefined
    ? undefined
    : convertSpeedToPace(speedMs * getRunningCostFactor(gradePct));
}

const PROJECTED_FINISH_TIMES = Object.entries(RACE_DISTANCES_M).map(
  ([key, distanceM]): MetricDefinition => ({
    key,
    quantity: 'duration',
    getValue: ({recording}) => {
      const pace = convertSpeedToPace(
        getAverageSpeedMs(recording.activityStatistics),
      );
      return pace && pace * distanceM;
    },
  }),
);

export const PACE_METRICS = defineFamily({family: 'pace', sports: ['run']}, [
  ...defineWithChart({
    key: 'pace',
    quantity: 'pace',
    getValue: ({recording}) =>
      convertSpeedToPace(getSmoothedSpeedMs(recording, PACE_WINDOW_S)),
  }),
  ...definePerWindow(SPEED_WINDOWS_S, {
    key: 'pace',
    quantity: 'pace',
    getValue: (windowS, {recording}) =>
      convertSpeedToPace(getSmoothedSpeedMs(recording, windowS)),
  }),
  ...definePerScope({
    key: 'avgPace',
    quantity: 'pace',
    getValue: statistics => convertSpeedToPace(getAverageSpeedMs(statistics)),
  }),
  ...definePerScope({
    key: 'bestPace',
    quantity: 'pace',
    getValue: statistics => convertSpeedToPace(statistics.speedMs?.max),
  }),
  {
    key: 'overallPace',
    quantity: 'pace',
    getValue: ({recording}) => convertSpeedToPace(getOverallSpeedMs(recording)),
  },
  {key: 'gradeAdjustedPace', quantity: 'pace', getValue: getGradeAdjustedPace},
  ...definePerScope({
    key: 'avgGradeAdjustedPace',
    quantity: 'pace',
    getValue: ({gradePct, levelDistanceM, movingS}) =>
      gradePct && convertSpeedToPace(levelDistanceM / movingS),
  }),
  {
    key: 'pacePctThreshold',
    quantity: 'percent',
    getValue: ({recording, activity}) =>
      getPercentage(
        getSmoothedSpeedMs(recording, PACE_WINDOW_S),
        activity.athlete.thresholdSpeedMs,
      ),
  },
  {
    key: 'paceLast1k',
    quantity: 'pace',
    getValue: ({analysis}) =>
      divideValues(analysis?.last1kS, METERS_PER_KILOMETER),
  },
  {
    key: 'fastest1k',
    quantity: 'duration',
    getValue: ({analysis}) => analysis?.best1kS,
  },
  {
    key: 'fastest5k',
    quantity: 'duration',
    getValue: ({analysis}) => analysis?.best5kS,
  },
  ...PROJECTED_FINISH_TIMES,
]);
