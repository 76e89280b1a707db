import {
  createQuantityInput,
  type QuantityInput,
} from '../../../components/form/quantityInput';
import type {UnitSystem} from '../../../domain/units';
import {
  TARGET_RANGES_PCT,
  type TargetType,
} from '../../../domain/workouts/workout';
import {TARGET_QUANTITIES} from '../../../i18n/formatWorkout';

/**
 * Returns an input whose values are percentages. With a `threshold`, the user types
 * watts, beats per minute or a pace instead.
 */
export function createTargetInput(
  target: TargetType,
  threshold: number | undefined,
  units: UnitSystem,
): QuantityInput {
  const rangePct = TARGET_RANGES_PCT[target];
  if (threshold === undefined) {
    return createQuantityInput({
      quantity: 'percent',
      units,
      range: rangePct,
      fractionDigits: 1,
    });
  }
  const invertPace = (value: number): number =>
    target === 'pace' ? 1 / value : value;
  const convertPercent = (valuePct: number): number =>
    invertPace((valuePct * threshold) / 100);
  const limits = [rangePct.min, rangePct.max].map(convertPercent);
  const input = createQuantityInput({
    quantity: TARGET_QUANTITIES[target],
    units,
    range: {min: Math.min(...limits), max: Math.max(...limits)},
  });
  const parseText = (text: string): number =>
    (100 * invertPace(input.parseText(text))) / threshold;
  return {
    ...input,
    formatText: valuePct =>
      input.formatText(valuePct && convertPercent(valuePct)),
    parseText,
    parseOptionalText: text => (text.trim() ? parseText(text) : undefined),
  };
}
