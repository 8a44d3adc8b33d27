import { strToU8, zipSync } from 'fflate';

export type CellValue = string | number | null;

const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCellXml(value: CellValue, address: string): string {
  if (value === null) {
    return '';
  }
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** Supports columns A to Z. */
function buildRowsXml(rows: CellValue[][]): string {
  return rows
    .map((cells, rowIndex) => {
      const cellsXml = cells.map((value, columnIndex) => {
        const letter = String.fromCharCode('A'.charCodeAt(0) + columnIndex);
        return buildCellXml(value, `${letter}${rowIndex + 1}`);
      });
      return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
    })
    .join('');
}

/** Builds an XLSX file. Each sheet is given as rows of values, or as the XML of its rows. */
export function buildWorkbook(
  sheetsByName: Record<string, CellValue[][] | string>,
): Buffer {
  const sheets = Object.entries(sheetsByName).map(([name, rows], index) => ({
    name,
    id: index + 1,
    rowsXml: typeof rows === 'string' ? rows : buildRowsXml(rows),
  }));
  const sheetTags = sheets.map(
    ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationshipTags = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const entries: Record<string, Uint8Array> = {
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationshipTags.join('')}</Relationships>`,
    ),
  };
  for (const { id, rowsXml } of sheets) {
    entries[`xl/worksheets/sheet${id}.xml`] = strToU8(
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    );
  }
  return Buffer.from(zipSync(entries, { level: 1 }));
}

export function buildPreviewForm(
  content: string | Buffer,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  form.append(
    'file',
    new Blob([new Uint8Array(Buffer.from(content))]),
    'units',
  );
  return form;
}
