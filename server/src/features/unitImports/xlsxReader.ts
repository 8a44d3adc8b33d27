import readExcelFile from 'read-excel-file/node';
import { ApiError } from '../../errors.ts';
import { buildRows, type SheetReader } from './sheet.ts';
import { assertWorkbookLimits } from './xlsxLimits.ts';

type CellValue = Awaited<
  ReturnType<typeof readExcelFile<number>>
>[number]['data'][number][number];

function formatCell(value: CellValue): string {
  return value instanceof Date ? value.toISOString() : String(value ?? '');
}

export async function createXlsxReader(content: Buffer): Promise<SheetReader> {
  try {
    assertWorkbookLimits(content);
    const sheets = await readExcelFile(content);
    return {
      rowCount: Math.max(0, ...sheets.map(({ data }) => data.length)),
      readSheets: maxRowCount =>
        sheets.map(({ sheet, data }) => ({
          name: sheet,
          rows: buildRows(
            data.slice(0, maxRowCount).map(record => record.map(formatCell)),
          ),
        })),
    };
  } catch (error) {
    // The reader's messages can quote cell contents, so they are neither returned nor logged.
    throw error instanceof ApiError
      ? error
      : new ApiError(
          'unit_list_damaged',
          'the file is damaged, or is a ZIP archive other than an XLSX workbook',
        );
  }
}
