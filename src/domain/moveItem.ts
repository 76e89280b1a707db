export function moveItem<T>(
  items: readonly T[],
  fromIndex: number,
  toIndex: number,
): T[] {
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}
