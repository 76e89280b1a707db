import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import union from 'lodash/union';

type Fields = Record<string, unknown>;

interface Versions<Value> {
  current: Value;
  archived: Value;
  /** The value after installation. */
  initial: unknown;
}

function isFields(value: unknown): value is Fields {
  return isPlainObject(value);
}

function isItemList(value: unknown): value is Fields[] {
  return Array.isArray(value) && value.every(item => item?.id !== undefined);
}

function mergeItems({
  current,
  archived,
  initial,
}: Versions<Fields[]>): Fields[] {
  const initialItems = isItemList(initial) ? initial : [];
  const ids = union(
    ...[current, archived].map(items => items.map(({id}) => id)),
  );
  return ids.map((id, index) => {
    const [currentItem, archivedItem, initialItem] = [
      current,
      archived,
      initialItems,
    ].map(items => items.find(item => item.id === id));
    const isEdited = currentItem && !isEqual(currentItem, initialItem);
    const item = {...(isEdited ? currentItem : (archivedItem ?? currentItem))};
    return 'order' in item ? {...item, order: index} : item;
  });
}

function mergeFields({current, archived, initial}: Versions<Fields>): Fields {
  const merged = {...current};
  for (const key of Object.keys(archived)) {
    const [currentValue, archivedValue] = [current[key], archived[key]];
    merged[key] =
      key.endsWith('Ids') &&
      Array.isArray(currentValue) &&
      Array.isArray(archivedValue)
        ? union(currentValue, archivedValue)
        : mergeSettings({
            current: currentValue,
            archived: archivedValue,
            initial: isFields(initial) ? initial[key] : undefined,
          });
  }
  return merged;
}

/**
 * A three-way merge in which every change on this phone wins. Lists of ids, and
 * lists of items with an `id`, also gain the archived entries that they lack.
 */
export function mergeSettings({
  current,
  archived,
  initial,
}: Versions<unknown>): unknown {
  if (isFields(current) && isFields(archived) && isFields(initial)) {
    return mergeFields({current, archived, initial});
  }
  if (isEqual(current, initial)) {
    return archived;
  }
  return isItemList(current) && isItemList(archived)
    ? mergeItems({current, archived, initial})
    : current;
}
