import type {RouteSummary} from '../../domain/routes/route';
import type {UnitSystem} from '../../domain/units';
import {formatAscent} from '../../i18n/formatAscent';
import {formatQuantity} from '../../i18n/formatQuantity';
import {joinDetails} from '../../i18n/joinDetails';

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
