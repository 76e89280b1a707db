import {REQUIRED_TIERS} from '../../../../contract/entitlements';
import {getAverage} from '../../activity/aggregate';
import {ESTIMATED_POWER_WINDOWS_S} from '../analysis/estimatedPowerAnalyzer';
import {divideValues, getPercentage} from '../arithmetic';
import {
  defineFamily,
  definePerScope,
  definePerWindow,
  defineWithChart,
} from '../metric';
import type {MetricContext} from '../metricContext';
import {getPowerLoad} from '../trainingLoad';
import {defineCurrentZone, type ZoneSource} from '../zoneMetrics';

export const ESTIMATED_POWER_ZONE_SOURCE: ZoneSource = {
  kind: 'power',
  getValue: ({recording}) => recording.sample.estPowerW,
  getDurations: ({analysis}) => analysis?.estimatedPower?.zoneS,
};

function getSmoothedEstimateW(
  windowS: number,
  {recording: {status, sample}, analysis}: MetricContext,
): number | undefined {
  return status === 'recording' && sample.estPowerW !== undefined
    ? analysis?.estimatedPower?.averagesW[windowS]
    : sample.estPowerW;
}

export const ESTIMATED_POWER_METRICS = defineFamily(
  {
    family: 'estimatedPower',
    sports: ['ride'],
    tier: REQUIRED_TIERS.estimatedPower,
  },
  [
    ...defineWithChart({
      key: 'estPower',
      quantity: 'power',
      zoneKind: 'power',
      getValue: ESTIMATED_POWER_ZONE_SOURCE.getValue,
    }),
    ...definePerWindow(ESTIMATED_POWER_WINDOWS_S, {
      key: 'estPower',
      quantity: 'power',
      zoneKind: 'power',
      getValue: getSmoothedEstimateW,
    }),
    {
      key: 'estPowerPerMass',
      quantity: 'powerPerMass',
      getValue: ({recording, activity}) =>
        divideValues(recording.sample.estPowerW, activity.athlete.weightKg),
    },
    {
      key: 'estPowerPctFtp',
      quantity: 'percent',
      getValue: ({recording, activity}) =>
        getPercentage(recording.sample.estPowerW, activity.athlete.ftpW),
    },
    ...definePerScope({
      key: 'avgEstPower',
      quantity: 'power',
      getValue: ({estPowerW}) => getAverage(estPowerW),
    }),
    ...definePerScope({
      key: 'maxEstPower',
      quantity: 'power',
      getValue: ({estPowerW}) => estPowerW?.max,
    }),
    {
      key: 'estWeightedPower',
      quantity: 'power',
      getValue: ({analysis}) => analysis?.estimatedPower?.weightedPowerW,
    },
    {
      key: 'estIntensity',
      quantity: 'ratio',
      getValue: ({analysis, activity}) =>
        divideValues(
          analysis?.estimatedPower?.weightedPowerW,
          activity.athlete.ftpW,
        ),
    },
    {
      key: 'estLoad',
      quantity: 'count',
      getValue: ({analysis, activity, recording}) =>
        getPowerLoad(
          analysis?.estimatedPower?.weightedPowerW,
          recording.activityStatistics.estPowerW?.durationS,
          activity.athlete.ftpW,
        ),
    },
    {
      key: 'estWork',
      quantity: 'work',
      getValue: ({recording}) => recording.activityStatistics.estPowerW?.sum,
    },
    ...defineCurrentZone('estPower', ESTIMATED_POWER_ZONE_SOURCE),
  ],
);
