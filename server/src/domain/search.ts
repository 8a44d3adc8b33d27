const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` in lowercase and without accents. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS_PATTERN, '')
    .toLowerCase();
}

/** Returns the `items` whose text contains every word of `searchText`, ignoring case and accents. */
export function filterBySearchText<Item>(
  items: readonly Item[],
  searchText: string,
  getItemText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const itemText = normalizeText(getItemText(item));
    return words.every(word => itemText.includes(word));
  });
}
