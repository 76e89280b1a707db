export type ZoneKind = 'hr' | 'power';

const HR_ZONE_FRACTIONS = [0.5, 0.6, 0.7, 0.8, 0.9];
/** Coggan's seven levels, as fractions of FTP. */
const POWER_ZONE_FRACTIONS = [0, 0.56, 0.76, 0.91, 1.06, 1.21, 1.51];
/** The heart rate at threshold, in percent of the maximum. */
export const THRESHOLD_HR_PCT = 90;

export function deriveHrZones(maxHr: number): number[] {
  return HR_ZONE_FRACTIONS.map(fraction => Math.round(fraction * maxHr));
}

export function derivePowerZones(ftpW: number): number[] {
  return POWER_ZONE_FRACTIONS.map(fraction => Math.round(fraction * ftpW));
}

/** A value below the first of `lowerBounds` belongs to the first zone. */
export function findZoneIndex(
  lowerBounds: readonly number[],
  value: number,
): number {
  let index = 0;
  while (value >= lowerBounds[index + 1]) {
    index++;
  }
  return index;
}
