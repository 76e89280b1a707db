import type {RouteSummary} from '../domain/routes/route';
import type {UnitSystem} from '../domain/units';
import {formatAscent} from './formatAscent';
import {formatQuantity, formatValue} from './formatQuantity';
import {i18n} from './i18n';
import {joinDetails} from './joinDetails';

/** Returns a line such as "17.9 km · 690 m up". */
export function formatRouteFigures(
  {distanceM, ascentM}: Pick<RouteSummary, 'distanceM' | 'ascentM'>,
  units: UnitSystem,
): string {
  return joinDetails([
    formatQuantity('distance', distanceM, units),
    ascentM !== undefined && formatAscent(ascentM, units),
  ]);
}

/** Returns a phrase such as "9.00 km at 7.5%". */
export function formatClimbSize(
  distanceM: number,
  gradePct: number,
  units: UnitSystem,
): string {
  return i18n.t('routes:climbs.size', {
    length: formatQuantity('distance', distanceM, units),
    grade: formatValue('grade', gradePct, units),
  });
}
