/** Returns the position of an evenly spaced item, from 0 at the left edge to 1 at the right. */
export function getAxisFraction(index: number, itemCount: number): number {
  return itemCount > 1 ? index / (itemCount - 1) : 0.5;
}
