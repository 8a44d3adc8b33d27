import { ApiError } from '../../errors.ts';
import { readCsvSheet } from './csvReader.ts';
import type { Sheet } from './sheet.ts';
import { readXlsxSheets } from './xlsxReader.ts';

const ZIP_SIGNATURE = '504b0304';
/** The container of XLS files and of password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const PDF_SIGNATURE = '25504446';

/** Chooses the reader by content, because document pickers report unreliable names and types. */
export async function readSheets(content: Buffer): Promise<Sheet[]> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE || signature === PDF_SIGNATURE) {
    throw new ApiError(
      'unit_list_unsupported',
      'PDF, XLS and password-protected files are not supported; expected CSV or XLSX',
    );
  }
  return signature === ZIP_SIGNATURE
    ? readXlsxSheets(content)
    : [readCsvSheet(content)];
}
