import type {RouteSummary} from '../../domain/routes/route';
import type {UnitSystem} from '../../domain/units';
import {formatQuantity} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../i18n/joinDetails';

/** Returns a line such as "17.9 km · 690 m up". */
export function formatRouteFigures(
  {distanceM, ascentM}: Pick<RouteSummary, 'distanceM' | 'ascentM'>,
  units: UnitSystem,
): string {
  return joinDetails([
    formatQuantity('distance', distanceM, units),
    ascentM !== undefined &&
      i18n.t('ascentUp', {ascent: formatQuantity('elevation', ascentM, units)}),
  ]);
}
