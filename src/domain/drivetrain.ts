import orderBy from 'lodash/orderBy';

export const WHEEL_CIRCUMFERENCE_RANGE_MM = {min: 900, max: 2600};

const TOOTH_COUNT_RANGE = {min: 9, max: 70};

/** Rolling circumferences by tire size. */
export const WHEEL_CIRCUMFERENCES_MM = {
  '700 × 25': 2105,
  '700 × 28': 2136,
  '700 × 32': 2155,
  '700 × 40': 2200,
  '26 × 2.1': 2068,
  '27.5 × 2.25': 2182,
  '29 × 2.3': 2326,
};

interface GearSet {
  /** From gear 1 upward. */
  order: 'asc' | 'desc';
  countRange: {min: number; max: number};
  /** Common sets, by the name under which they are sold. */
  presets: Record<string, number[]>;
}

export const GEAR_SETS = {
  chainringTeeth: {
    order: 'asc',
    countRange: {min: 1, max: 3},
    presets: {'50/34': [34, 50], '52/36': [36, 52], '48/31': [31, 48]},
  },
  sprocketTeeth: {
    order: 'desc',
    // A shorter list is a range such as "11-34", which does not name each sprocket.
    countRange: {min: 5, max: 14},
    presets: {
      '12 × 11–30': [30, 27, 24, 21, 19, 17, 16, 15, 14, 13, 12, 11],
      '12 × 11–34': [34, 30, 27, 24, 21, 19, 17, 15, 14, 13, 12, 11],
      '11 × 11–28': [28, 25, 23, 21, 19, 17, 15, 14, 13, 12, 11],
      '11 × 11–32': [32, 28, 25, 22, 20, 18, 16, 14, 13, 12, 11],
    },
  },
} satisfies Record<string, GearSet>;

export type GearSetName = keyof typeof GEAR_SETS;

/**
 * Parses tooth counts in any order and with any separator, such as "50/34T".
 * Empty text is an empty list. Returns nothing for an invalid list.
 */
export function parseTeeth(
  text: string,
  name: GearSetName,
): number[] | undefined {
  const {order, countRange} = GEAR_SETS[name];
  const {min, max} = TOOTH_COUNT_RANGE;
  const teeth = (text.normalize('NFKC').match(/\d+/g) ?? []).map(Number);
  const isValid =
    teeth.length >= countRange.min &&
    teeth.length <= countRange.max &&
    teeth.every(toothCount => toothCount >= min && toothCount <= max);
  return isValid || text.trim() === ''
    ? orderBy(teeth, toothCount => toothCount, order)
    : undefined;
}
