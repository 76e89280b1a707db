import type {Summary} from '../../domain/activity/activity';
import {isOutdoorSport, type Sport} from '../../domain/sport';
import {convertSpeedToPace} from '../../domain/units';
import type {Statistic} from '../StatisticGrid';
import {createStatistic} from './createStatistic';

const HEADLINE_COUNT = 6;

/** Returns the six most telling statistics that the activity has a value for. */
export function listSummaryStatistics(
  summary: Summary,
  sport: Sport,
): Statistic[] {
  const {distanceM, avgSpeedMs} = summary;
  const hasDistance = isOutdoorSport(sport) || distanceM > 0;
  return [
    createStatistic(
      'distance',
      'distance',
      hasDistance ? distanceM : undefined,
    ),
    createStatistic('movingTime', 'duration', summary.movingS),
    createStatistic('ascent', 'elevation', summary.ascentM),
    sport === 'run'
      ? createStatistic('avgPace', 'pace', convertSpeedToPace(avgSpeedMs))
      : createStatistic('avgSpeed', 'speed', avgSpeedMs),
    createStatistic('avgPower', 'power', summary.avgPowerW),
    // Without any reading, there is nothing to estimate calories from.
    createStatistic('calories', 'calories', summary.calories || undefined),
    createStatistic('avgHr', 'heartRate', summary.avgHr),
    createStatistic('descent', 'elevation', summary.descentM),
  ]
    .filter(({value}) => value !== undefined)
    .slice(0, HEADLINE_COUNT);
}
