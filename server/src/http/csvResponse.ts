import { stringify } from 'csv-stringify/sync';

export type CsvRow = (string | number | null)[];

/**
 * Returns `rows` as a CSV download. Text that a spreadsheet would evaluate as a formula is
 * escaped. `fileName` must not contain user input.
 */
export function createCsvResponse(fileName: string, rows: CsvRow[]): Response {
  const csv = stringify(rows, {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
  });
  return new Response(csv, {
    headers: {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': `attachment; filename="${fileName}"`,
    },
  });
}
