/** Orders dates, instants and numbers, smallest first. */
export const ascending = <Value extends string | number>(a: Value, b: Value): number =>
  a < b ? -1 : Number(a > b);

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

export const byId = <Row extends { id: string }>(records: readonly Row[]) =>
  new Map(records.map((record) => [record.id, record]));
