/** Immutable edits of the lists and records in stored data. */

interface Identified {
  id: string;
}

export function findById<Item extends Identified>(
  items: readonly Item[],
  id: string | undefined,
): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Replaces the item that has the same id, or appends `item`. */
export function upsertById<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  if (!findById(items, item.id)) return [...items, item];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}

export function removeById<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function removeAt<Item>(items: readonly Item[], removedIndex: number): Item[] {
  return items.filter((_, index) => index !== removedIndex);
}

export function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _omitted, ...remaining } = record;
  return remaining;
}

export function sortByDate<Item extends { date: string }>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (left, right) => Number(left.date > right.date) - Number(left.date < right.date),
  );
}

/** Groups `items` in the order in which their keys first appear. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
