import {formatDecimal} from '../../i18n/formatNumber';
import {i18n} from '../../i18n/i18n';

/** Below this size a whole number would hide a download's progress. */
const FRACTION_LIMIT_MB = 10;

export function formatMegabytes(sizeMb: number): string {
  return formatDecimal(sizeMb, Math.round(sizeMb) < FRACTION_LIMIT_MB ? 1 : 0);
}

export function formatSize(sizeMb: number): string {
  return i18n.t('maps:offline.size', {megabytes: formatMegabytes(sizeMb)});
}
