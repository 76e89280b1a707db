/** Replaces the element of `items` that has the id of `item`, or else appends `item`. */
export function upsertItem<Item extends {id: string}>(
  items: Item[],
  item: Item,
): void {
  const index = items.findIndex(({id}) => id === item.id);
  items[index === -1 ? items.length : index] = item;
}
