import { randomUUID } from 'node:crypto';
import { getNameKey, sortNaturally } from '../../domain/units.ts';
import { ApiError } from '../../errors.ts';

/** A building with its label, or a unit with its number. */
export interface NamedRow {
  id: string;
  name: string;
}

export interface SortedRow extends NamedRow {
  sortOrder: number;
}

function sortByName(rows: NamedRow[]): NamedRow[] {
  return sortNaturally(rows, row => row.name);
}

/** Returns the distinct `names` that no row has. */
function findNewNames(rows: NamedRow[], names: string[]): string[] {
  const keys = new Set(rows.map(row => getNameKey(row.name)));
  const newNames: string[] = [];
  for (const name of names) {
    const key = getNameKey(name);
    if (!keys.has(key)) {
      keys.add(key);
      newNames.push(name);
    }
  }
  return newNames;
}

/**
 * Returns `rows` plus a row for each new name. A list in natural order stays in natural order;
 * a list that an admin rearranged keeps its order and gets the new rows at its end.
 */
export function mergeNames(rows: NamedRow[], names: string[]): SortedRow[] {
  const newRows = findNewNames(rows, names).map(name => ({
    id: randomUUID(),
    name,
  }));
  const isNaturalOrder = sortByName(rows).every(
    (row, index) => row === rows[index],
  );
  const mergedRows = isNaturalOrder
    ? sortByName([...rows, ...newRows])
    : [...rows, ...sortByName(newRows)];
  return mergedRows.map(({ id, name }, sortOrder) => ({ id, name, sortOrder }));
}

/** Tells whether a row other than `exceptId` has `name`. */
export function isNameInUse(
  rows: NamedRow[],
  name: string,
  exceptId?: string,
): boolean {
  const otherRows = rows.filter(row => row.id !== exceptId);
  return findNewNames(otherRows, [name]).length === 0;
}

/** Returns `ids` followed by the ids of the other `rows`. Throws `not_found` for an id of no row. */
export function completeSortOrder(rows: NamedRow[], ids: string[]): string[] {
  const rowIds = new Set(rows.map(row => row.id));
  const unknownId = ids.find(id => !rowIds.has(id));
  if (unknownId) {
    throw new ApiError('not_found', `ids: ${unknownId} is not in this list`);
  }
  return [...new Set([...ids, ...rowIds])];
}
