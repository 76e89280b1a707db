import {REQUIRED_TIERS} from '../../../../contract/entitlements';
import {getAverage} from '../../activity/aggregate';
import {getWeightedPowerW} from '../../activity/statistics';
import {getEndT} from '../../recording/recording';
import {CYCLING_SPORTS} from '../../sport';
import {
  LONG_POWER_WINDOWS_S,
  PEAK_POWER_WINDOWS_S,
} from '../analysis/powerAnalyzer';
import {
  createCriticalPowerModel,
  updateWPrimeBalanceJ,
} from '../analysis/wPrimeBalance';
import {divideValues, getPercentage} from '../arithmetic';
import {getSmoothedPowerW} from '../currentValues';
import {
  defineFamily,
  definePerScope,
  definePerWindow,
  defineWithChart,
  type MetricDefinition,
} from '../metric';
import type {MetricContext} from '../metricContext';
import {getPowerLoad} from '../trainingLoad';
import {
  defineCurrentZone,
  defineZoneTimes,
  type ZoneSource,
} from '../zoneMetrics';

const ZONE_COUNT = 7;
const SHORT_WINDOWS_S = [3, 5, 10, 30];
/** Power varies within a pedal stroke, so the figures derived from it are smoothed. */
const DERIVED_WINDOW_S = 3;
const EXHAUSTION_WINDOW_S = 10;

export const POWER_ZONE_SOURCE: ZoneSource = {
  kind: 'power',
  getValue: ({recording}) => getSmoothedPowerW(recording, DERIVED_WINDOW_S),
  getDurations: ({recording: {activityStatistics}}) =>
    activityStatistics.powerW && activityStatistics.powerZoneS,
};

/** Includes the recovery during the current pause, which has no samples. */
function getWPrimeBalanceJ({
  activity,
  recording,
  analysis,
}: MetricContext): number | undefined {
  const model = createCriticalPowerModel(activity.athlete);
  const reserve = analysis?.power?.reserve;
  const rest = {powerW: 0, durationS: recording.sample.t - getEndT(recording)};
  return (
    model && reserve && updateWPrimeBalanceJ(reserve.balanceJ, rest, model)
  );
}

function getTimeToExhaustionS(context: MetricContext): number | undefined {
  const {ftpW = Infinity} = context.activity.athlete;
  const powerW = getSmoothedPowerW(context.recording, EXHAUSTION_WINDOW_S) ?? 0;
  const balanceJ = getWPrimeBalanceJ(context);
  return balanceJ !== undefined && powerW > ftpW
    ? Math.max(0, balanceJ) / (powerW - ftpW)
    : undefined;
}

const CURRENT_POWER: MetricDefinition[] = [
  ...defineWithChart({
    key: 'power',
    quantity: 'power',
    zoneKind: 'power',
    getValue: ({recording}) => recording.sample.powerW,
  }),
  ...definePerWindow(SHORT_WINDOWS_S, {
    key: 'power',
    quantity: 'power',
    zoneKind: 'power',
    getValue: (windowS, {recording}) => getSmoothedPowerW(recording, windowS),
  }),
  ...definePerWindow(LONG_POWER_WINDOWS_S, {
    key: 'power',
    quantity: 'power',
    zoneKind: 'power',
    getValue: (windowS, {recording, analysis}) =>
      recording.sample.powerW === undefined
        ? undefined
        : analysis?.power?.averagesW[windowS],
  }),
  {
    key: 'powerPerMass',
    quantity: 'powerPerMass',
    getValue: context =>
      divideValues(
        POWER_ZONE_SOURCE.getValue(context),
        context.activity.athlete.weightKg,
      ),
  },
  {
    key: 'powerPctFtp',
    quantity: 'percent',
    getValue: context =>
      getPercentage(
        POWER_ZONE_SOURCE.getValue(context),
        context.activity.athlete.ftpW,
      ),
  },
];

const POWER_STATISTICS: MetricDefinition[] = [
  ...definePerScope({
    key: 'avgPower',
    quantity: 'power',
    getValue: ({powerW}) => getAverage(powerW),
  }),
  ...definePerScope({
    key: 'maxPower',
    quantity: 'power',
    getValue: ({powerW}) => powerW?.max,
  }),
  ...definePerScope({
    key: 'avgPowerPerMass',
    quantity: 'powerPerMass',
    getValue: ({powerW}, {activity}) =>
      divideValues(getAverage(powerW), activity.athlete.weightKg),
  }),
  ...definePerScope({
    key: 'avgPowerPctFtp',
    quantity: 'percent',
    getValue: ({powerW}, {activity}) =>
      getPercentage(getAverage(powerW), activity.athlete.ftpW),
  }),
  ...definePerScope({
    key: 'weightedPower',
    quantity: 'power',
    getValue: getWeightedPowerW,
  }),
  ...definePerScope({
    key: 'intensity',
    quantity: 'ratio',
    getValue: (statistics, {activity}) =>
      divideValues(getWeightedPowerW(statistics), activity.athlete.ftpW),
  }),
  ...definePerScope({
    key: 'load',
    quantity: 'count',
    getValue: (statistics, {activity}) =>
      getPowerLoad(
        getWeightedPowerW(statistics),
        statistics.powerW?.durationS,
        activity.athlete.ftpW,
      ),
  }),
  {
    key: 'variability',
    quantity: 'ratio',
    getValue: ({recording: {activityStatistics}}) =>
      divideValues(
        getWeightedPowerW(activityStatistics),
        getAverage(activityStatistics.powerW),
      ),
  },
  ...definePerWindow(PEAK_POWER_WINDOWS_S, {
    key: 'peakPower',
    quantity: 'power',
    getValue: (windowS, {analysis}) => analysis?.power?.peaksW[windowS],
  }),
];

const W_PRIME: MetricDefinition[] = [
  {key: 'wPrimeBalance', quantity: 'workReserve', getValue: getWPrimeBalanceJ},
  {
    key: 'minWPrimeBalance',
    quantity: 'workReserve',
    getValue: ({analysis}) => analysis?.power?.reserve?.minBalanceJ,
  },
  {
    key: 'timeToExhaustion',
    quantity: 'duration',
    getValue: getTimeToExhaustionS,
  },
];

export const POWER_METRICS = defineFamily(
  {family: 'power', sports: CYCLING_SPORTS},
  [
    ...CURRENT_POWER,
    ...POWER_STATISTICS,
    ...defineCurrentZone('power', POWER_ZONE_SOURCE),
    ...defineZoneTimes('power', POWER_ZONE_SOURCE, ZONE_COUNT),
    ...W_PRIME.map(metric => ({...metric, tier: REQUIRED_TIERS.wPrimeBalance})),
  ],
);
