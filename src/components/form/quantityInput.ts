import round from 'lodash/round';
import type {KeyboardTypeOptions} from 'react-native';
import {string, type StringSchema} from 'yup';
import {parseDecimal} from '../../domain/parseDecimal';
import type {Quantity, UnitSystem} from '../../domain/units';
import {formatDuration} from '../../i18n/formatNumber';
import {getUnitLabel, getUnitSize} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';

const MINUTES_PATTERN = /^(?:(\d+):(?=[0-5]\d:))?(\d+)(?:[:'’]([0-5]\d))?$/;

interface Options {
  quantity: Quantity;
  units: UnitSystem;
  /** In the quantity's stored unit. */
  range: {min: number; max: number};
  fractionDigits?: number;
}

/** The rules of a numeric field. The user types display units; values are stored units. */
export interface QuantityInput {
  unit: string;
  keyboardType: KeyboardTypeOptions;
  /** Accepts an empty field. */
  optionalSchema: StringSchema;
  requiredSchema: StringSchema;
  formatText(value: number | undefined): string;
  /** Returns NaN for text that the schemas reject as not a number. */
  parseText(text: string): number;
  /** Returns undefined for an empty field. */
  parseOptionalText(text: string): number | undefined;
}

/** Parses "h:mm:ss", "m:ss" or whole minutes into seconds. */
function parseMinutes(text: string): number {
  const match = MINUTES_PATTERN.exec(text.normalize('NFKC').trim());
  const [, hours = 0, minutes = NaN, seconds = 0] = match ?? [];
  return (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
}

export function createQuantityInput({
  quantity,
  units,
  range,
  fractionDigits = 0,
}: Options): QuantityInput {
  const unit = getUnitLabel(quantity, units);
  const unitSize = getUnitSize(quantity, units);
  const isTime = quantity === 'pace' || quantity === 'duration';

  function formatText(value: number | undefined): string {
    if (value === undefined) {
      return '';
    }
    const displayValue = round(value / unitSize, fractionDigits);
    return isTime ? formatDuration(displayValue) : String(displayValue);
  }

  function parseText(text: string): number {
    const displayValue = isTime ? parseMinutes(text) : parseDecimal(text);
    return round(displayValue, fractionDigits) * unitSize;
  }

  // The limits are compared as displayed, so that the ones in the message are valid.
  const [min, max] = [formatText(range.min), formatText(range.max)];
  const optionalSchema = string()
    .trim()
    .test((text, {createError}) => {
      const value = parseText(text ?? '');
      if (!text || (value >= parseText(min) && value <= parseText(max))) {
        return true;
      }
      const message = Number.isNaN(value)
        ? i18n.t(isTime ? 'validation.time' : 'validation.number')
        : i18n.t('validation.range', {min, max: `${max} ${unit}`.trim()});
      return createError({message});
    });

  return {
    unit,
    keyboardType: isTime ? 'numbers-and-punctuation' : 'decimal-pad',
    optionalSchema,
    requiredSchema: optionalSchema.required(i18n.t('validation.required')),
    formatText,
    parseText,
    parseOptionalText: text => (text.trim() ? parseText(text) : undefined),
  };
}
