import type {Statistic} from '../../../components/StatisticGrid';
import {createStatistic} from '../../../components/activity/createStatistic';
import type {Activity} from '../../../domain/activity/activity';
import {getActivityLoad} from '../../../domain/analysis/activityLoad';
import {divideValues} from '../../../domain/metrics/arithmetic';
import type {Profile} from '../../../domain/profile';
import {convertSpeedToPace} from '../../../domain/units';

function listPowerStatistics(activity: Activity): Statistic[] {
  const {avgPowerW, maxPowerW, weightedPowerW, powerS = 0, athlete} = activity;
  return [
    createStatistic('avgPower', 'power', avgPowerW),
    createStatistic('weightedPower', 'power', weightedPowerW),
    createStatistic('maxPower', 'power', maxPowerW),
    createStatistic(
      'powerPerMass',
      'powerPerMass',
      divideValues(avgPowerW, athlete.weightKg),
    ),
    createStatistic('work', 'work', avgPowerW && avgPowerW * powerS),
    createStatistic(
      'variability',
      'ratio',
      divideValues(weightedPowerW, avgPowerW),
    ),
  ];
}

function listLoadStatistics(activity: Activity, profile: Profile): Statistic[] {
  const result = getActivityLoad(activity, profile);
  return result
    ? [
        createStatistic(`${result.source}Load`, 'count', result.load),
        createStatistic('intensity', 'ratio', result.intensity),
      ]
    : [];
}

/** Returns the statistics that the activity has a value for, in groups that belong together. */
export function listStatisticGroups(
  activity: Activity,
  profile: Profile,
): Statistic[][] {
  const {sport, elapsedS, movingS, maxSpeedMs} = activity;
  const cadenceQuantity = sport === 'run' ? 'stepRate' : 'cadence';
  return [
    [
      createStatistic('elapsedTime', 'duration', elapsedS),
      createStatistic('pausedTime', 'duration', elapsedS - movingS),
      sport === 'run'
        ? createStatistic('bestPace', 'pace', convertSpeedToPace(maxSpeedMs))
        : createStatistic('maxSpeed', 'speed', maxSpeedMs),
    ],
    [
      createStatistic('descent', 'elevation', activity.descentM),
      createStatistic('minElevation', 'elevation', activity.minEleM),
      createStatistic('maxElevation', 'elevation', activity.maxEleM),
    ],
    listPowerStatistics(activity),
    listLoadStatistics(activity, profile),
    [
      createStatistic('avgHr', 'heartRate', activity.avgHr),
      createStatistic('maxHr', 'heartRate', activity.maxHr),
    ],
    [
      createStatistic('avgCadence', cadenceQuantity, activity.avgCadence),
      createStatistic('maxCadence', cadenceQuantity, activity.maxCadence),
    ],
  ]
    .map(group => group.filter(({value}) => value !== undefined))
    .filter(group => group.length > 0);
}
