import type {Quantity, UnitSystem} from '../domain/units';
import {i18n} from './i18n';
import {type DisplayUnit, QUANTITY_FORMATS} from './quantityFormats';

export const MISSING_VALUE_TEXT = '--';

function getDisplayUnit(
  quantity: Quantity,
  units: UnitSystem,
): DisplayUnit | undefined {
  const {unit, imperialUnit = unit} = QUANTITY_FORMATS[quantity];
  return units === 'imperial' ? imperialUnit : unit;
}

/** Returns one display unit in the stored unit: 1000 for a distance in km. */
export function getUnitSize(quantity: Quantity, units: UnitSystem): number {
  return getDisplayUnit(quantity, units)?.size ?? 1;
}

/** Returns an empty string for a quantity without a unit. */
export function getUnitLabel(quantity: Quantity, units: UnitSystem): string {
  const unit = getDisplayUnit(quantity, units);
  return unit ? i18n.t(`units:${unit.key}`) : '';
}

/** Formats a stored value without its unit: "17.9". */
export function formatValue(
  quantity: Quantity,
  value: number | undefined,
  units: UnitSystem,
): string {
  if (value === undefined || !Number.isFinite(value)) {
    return MISSING_VALUE_TEXT;
  }
  const {size = 1, offset = 0} = getDisplayUnit(quantity, units) ?? {};
  return QUANTITY_FORMATS[quantity].formatNumber(value / size + offset);
}

/** Formats a stored value with its unit: "17.9 km". */
export function formatQuantity(
  quantity: Quantity,
  value: number | undefined,
  units: UnitSystem,
): string {
  return `${formatValue(quantity, value, units)} ${getUnitLabel(quantity, units)}`.trim();
}
