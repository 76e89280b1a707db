import type {UnitSystem} from '../domain/units';
import {formatQuantity} from './formatQuantity';
import {i18n} from './i18n';

/** Returns a text such as "690 m up". */
export function formatAscent(ascentM: number, units: UnitSystem): string {
  return i18n.t('ascentUp', {
    ascent: formatQuantity('elevation', ascentM, units),
  });
}
