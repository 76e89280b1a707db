import {parseDecimal} from '../../parseDecimal';
import type {CadenceRange} from '../../workouts/workout';

const MAX_CADENCE = 250;

/** `Off` is the second step of an `IntervalsT` element; every other step is `On`. */
const ATTRIBUTE_NAMES = {
  On: ['cadence', 'cadencelow', 'cadencehigh'],
  Off: ['cadenceresting'],
};

export type ZwoPhase = keyof typeof ATTRIBUTE_NAMES;

/** By lowercase name, because editors disagree on the case. */
export type ZwoAttributes = Partial<Record<string, string>>;

/** Editors write 0 or an empty value for a step without a target. */
function listValues(attributes: ZwoAttributes, names: string[]): number[] {
  return names
    .map(name => parseDecimal(attributes[name] || '0'))
    .filter(cadence => cadence !== 0);
}

function isValidCadence(cadence: number): boolean {
  return cadence <= MAX_CADENCE;
}

export function hasInvalidCadence(attributes: ZwoAttributes): boolean {
  const names = Object.values(ATTRIBUTE_NAMES).flat();
  return !listValues(attributes, names).every(isValidCadence);
}

export function readCadence(
  attributes: ZwoAttributes,
  phase: ZwoPhase,
): CadenceRange | undefined {
  const cadences = listValues(attributes, ATTRIBUTE_NAMES[phase])
    .filter(isValidCadence)
    .map(Math.round);
  return cadences.length > 0
    ? {low: Math.min(...cadences), high: Math.max(...cadences)}
    : undefined;
}
