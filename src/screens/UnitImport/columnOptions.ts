import type { TFunction } from 'i18next';

import type { PickerOption } from '../../components';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Columns A to Z, for a file whose header was not found. */
export const UNNAMED_COLUMNS = Array.from(LETTERS, () => '');

/** Returns the letters that a spreadsheet shows: "A" for 0, "AA" for 26. */
function getColumnLetters(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}

export function buildColumnOptions(
  columnNames: string[],
  t: TFunction<'units'>,
): PickerOption<number>[] {
  return columnNames.map((name, value) => {
    const position = t('import.column', { letters: getColumnLetters(value) });
    return name
      ? { value, label: name, description: position }
      : { value, label: position };
  });
}
