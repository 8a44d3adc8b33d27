import { ApiError } from '../../errors.ts';
import { createCsvReader } from './csvReader.ts';
import type { SheetReader } from './sheet.ts';
import { createXlsxReader } from './xlsxReader.ts';

const ZIP_SIGNATURE = '504b0304';
/** The container of XLS files and of password-protected XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const PDF_SIGNATURE = '25504446';

/** Chooses the reader by content, because document pickers report unreliable names and types. */
export async function createSheetReader(content: Buffer): Promise<SheetReader> {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE || signature === PDF_SIGNATURE) {
    throw new ApiError(
      'unit_list_unsupported',
      'PDF, XLS and password-protected files are not supported; expected CSV or XLSX',
    );
  }
  return signature === ZIP_SIGNATURE
    ? createXlsxReader(content)
    : createCsvReader(content);
}
