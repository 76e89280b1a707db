/** Absent if either operand is, or if `divisor` is 0. */
export function divideValues(
  dividend: number | undefined,
  divisor: number | undefined,
): number | undefined {
  return dividend === undefined || !divisor ? undefined : dividend / divisor;
}

export function getPercentage(
  part: number | undefined,
  total: number | undefined,
): number | undefined {
  return divideValues(part && 100 * part, total);
}
