export interface SortItem {
  id: string;
  /** The label or number that natural order sorts by. */
  name: string;
  title: string;
}

/** Returns `items` in the order of `ids`. Items that `ids` lacks come last. */
export function applyOrder(items: SortItem[], ids: string[]): SortItem[] {
  const indexById = new Map(ids.map((id, index) => [id, index]));
  const getIndex = (item: SortItem) => indexById.get(item.id) ?? ids.length;
  return [...items].sort((left, right) => getIndex(left) - getIndex(right));
}

export function moveItem(
  items: SortItem[],
  id: string,
  targetIndex: number,
): SortItem[] {
  const otherItems = items.filter(item => item.id !== id);
  return [
    ...otherItems.slice(0, targetIndex),
    ...items.filter(item => item.id === id),
    ...otherItems.slice(targetIndex),
  ];
}
