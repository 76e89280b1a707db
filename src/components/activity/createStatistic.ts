import type {Quantity} from '../../domain/units';
import type {en} from '../../i18n/en';
import {i18n} from '../../i18n/i18n';
import type {Statistic} from '../StatisticGrid';

export function createStatistic(
  name: keyof typeof en.common.statistics,
  quantity: Quantity,
  value: number | undefined,
): Statistic {
  return {label: i18n.t(`statistics.${name}`), quantity, value};
}
