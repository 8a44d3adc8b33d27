/** `Map.groupBy`, which Node 20 lacks. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** A row without `field` adds 0. */
export function sumField<Field extends string>(
  rows: readonly Partial<Record<Field, number>>[],
  field: Field,
): number {
  return rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
}

export function hasNoDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}
