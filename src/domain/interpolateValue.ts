/** Returns `from` at a `fraction` of 0, and `to` at 1. */
export function interpolateValue(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + fraction * (to - from);
}
