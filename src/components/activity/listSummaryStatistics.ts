import type {Summary} from '../../domain/activity/activity';
import type {Sport} from '../../domain/sport';
import {convertSpeedToPace} from '../../domain/units';
import {i18n} from '../../i18n/i18n';
import type {Statistic} from '../StatisticGrid';

const HEADLINE_COUNT = 6;

/** Returns the average pace of a run or the average speed of a ride. */
export function getSpeedStatistic(
  {avgSpeedMs}: Summary,
  sport: Sport,
): Statistic {
  return sport === 'run'
    ? {
        label: i18n.t('statistics.avgPace'),
        quantity: 'pace',
        value: convertSpeedToPace(avgSpeedMs),
      }
    : {
        label: i18n.t('statistics.avgSpeed'),
        quantity: 'speed',
        value: avgSpeedMs,
      };
}

/** Returns the six most telling statistics that the activity has a value for. */
export function listSummaryStatistics(
  summary: Summary,
  sport: Sport,
): Statistic[] {
  const statistics: Statistic[] = [
    {
      label: i18n.t('statistics.distance'),
      quantity: 'distance',
      value: summary.distanceM,
    },
    {
      label: i18n.t('statistics.movingTime'),
      quantity: 'duration',
      value: summary.movingS,
    },
    {
      label: i18n.t('statistics.ascent'),
      quantity: 'elevation',
      value: summary.ascentM,
    },
    getSpeedStatistic(summary, sport),
    {
      label: i18n.t('statistics.avgPower'),
      quantity: 'power',
      value: summary.avgPowerW,
    },
    {
      label: i18n.t('statistics.calories'),
      quantity: 'calories',
      value: summary.calories,
    },
    {
      label: i18n.t('statistics.avgHr'),
      quantity: 'heartRate',
      value: summary.avgHr,
    },
    {
      label: i18n.t('statistics.descent'),
      quantity: 'elevation',
      value: summary.descentM,
    },
  ];
  return statistics
    .filter(({value}) => value !== undefined)
    .slice(0, HEADLINE_COUNT);
}
