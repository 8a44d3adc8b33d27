import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ApiError } from '../../src/errors.ts';
import { buildingInputSchema } from '../../src/features/units/schemas.ts';
import { buildWorkbook } from '../support/unitLists.ts';
import { readBuildings, readUnitList } from './readUnitList.ts';

describe('CSV files', () => {
  const ROWS = [
    ['"Maple Court, LLC"'],
    ['Bldg/Unit', 'Resident', 'Rent'],
    ['12-001', '"Ruiz, Ana"', '"1,100.00"'],
    ['14B-020A', '"Tran, Cy"', '980.00'],
  ];
  const formatCsv = (delimiter = ',', lineEnd = '\n') =>
    ROWS.map(cells => cells.join(delimiter)).join(lineEnd);

  it.each([
    ['commas', formatCsv()],
    ['semicolons', formatCsv(';')],
    ['semicolons without quotes', formatCsv(';').replaceAll('"', '')],
    ['tabs', formatCsv('\t')],
    ['pipes', formatCsv('|')],
    ['spaces after commas', formatCsv(', ')],
    ['CRLF line ends', formatCsv(',', '\r\n')],
    ['CR line ends', formatCsv(',', '\r')],
    ['blank lines', formatCsv(',', '\n\n,,\n')],
    ['a byte order mark', `\uFEFF${formatCsv()}`],
    ['upper case', formatCsv().toUpperCase()],
    ['lower case', formatCsv().toLowerCase()],
  ])('give the same result with %s', async (_description, text) => {
    expect(await readBuildings([text])).toEqual({
      12: ['001'],
      '14B': ['020A'],
    });
  });

  it('keep their columns when a tab-separated row starts with an empty cell', async () => {
    const lines = ['Unit\tCharge\tAmount', '101\tRent\t900', '\t\t30'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101'] });
  });

  it('yield importable buildings or a coded refusal for any text', async () => {
    const tokens = fc.constantFrom(
      'Unit',
      'Building',
      'Total',
      'A',
      '101',
      '-',
      '>',
      ' ',
      ',',
      ';',
      '"',
      '\n',
      '\t',
      '\0',
      'ñ',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: tokens, size: 'medium' }),
        async text => {
          const buildings = await readUnitList([`Unit,${text}`]).then(
            unitList => unitList.buildings,
            (error: unknown) => {
              expect(error).toBeInstanceOf(ApiError);
              return [];
            },
          );
          expect(buildingInputSchema.array().parse(buildings)).toEqual(
            buildings,
          );
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('XLSX files', () => {
  it('read numeric cells as unit numbers', async () => {
    const workbook = buildWorkbook({
      Sheet1: [
        ['Building', 'Unit'],
        [1, 101],
        [null, '0102'],
      ],
    });

    expect(await readBuildings(workbook)).toEqual({ 1: ['101', '0102'] });
  });

  it('name the buildings after their sheets', async () => {
    const workbook = buildWorkbook({
      'Bldg 1': [['Unit'], [101]],
      Annex: [
        ['Rent', 'Apt'],
        [900, 101],
      ],
    });

    expect(await readBuildings(workbook)).toEqual({
      1: ['101'],
      Annex: ['101'],
    });
  });

  it('join sheets that are pages of one list', async () => {
    const workbook = buildWorkbook({
      'Page 1': [['Unit'], [101]],
      'Page 2': [['Unit'], [102]],
    });

    expect(await readBuildings(workbook)).toEqual({ Main: ['101', '102'] });
  });

  it('skip and name the sheets that list no units', async () => {
    const workbook = buildWorkbook({
      Cover: [['Maple Court']],
      Mix: [
        ['Plan', 'Units'],
        ['Studio', 40],
      ],
      Roll: [['Unit'], [101]],
    });

    expect(await readUnitList(workbook)).toMatchObject({
      buildings: [{ label: 'Main', unitNumbers: ['101'] }],
      ignoredSheetNames: ['Cover', 'Mix'],
    });
  });
});

describe('refusals', () => {
  const WORKBOOK = buildWorkbook({ Roll: [['Unit'], [101]] });
  const UNPACKED_SIZE_OFFSET = 22;
  const listUnits = (unitCount: number) =>
    Array.from({ length: unitCount }, (_, index) => String(index + 1));

  it.each([
    [
      'Windows-1252 text',
      'unit_list_not_utf8',
      Buffer.from('Building,Unit\nCañada,1', 'latin1'),
    ],
    ['UTF-16 text', 'unit_list_not_utf8', Buffer.from('Unit\n101', 'utf16le')],
    [
      'an XLS file',
      'unit_list_unsupported',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ],
    ['a PDF', 'unit_list_unsupported', ['%PDF-1.7']],
    ['a truncated workbook', 'unit_list_damaged', WORKBOOK.subarray(0, 100)],
    [
      'an unclosed quote',
      'unit_list_invalid_quotes',
      ['Unit,Name', '101,"Ana', '102,Bo'],
    ],
    ['a file of blank rows', 'unit_list_empty', [',,', '']],
    ['columns without a unit header', 'unit_column_not_found', ['101,900']],
    ['20,001 units', 'unit_list_too_long', listUnits(20_001)],
    ['200,001 rows', 'unit_list_too_long', ['1\n'.repeat(200_001)]],
    [
      'a workbook with a distant cell',
      'unit_list_too_large',
      buildWorkbook({
        Roll: '<row r="90000"><c r="XFD90000"><v>1</v></c></row>',
      }),
    ],
  ])('refuses %s with %s', async (_description, code, file) => {
    await expect(readUnitList(file)).rejects.toMatchObject({ code });
  });

  it('refuses a workbook that declares over 100 MB unpacked', async () => {
    const workbook = Buffer.from(WORKBOOK);
    workbook.writeUInt32LE(101 * 1024 * 1024, UNPACKED_SIZE_OFFSET);

    await expect(readUnitList(workbook)).rejects.toThrow('limit of 100 MB');
  });

  it('refuses 199,000 units before it reaches their invalid last row', async () => {
    const lines = [...listUnits(199_000), '"unclosed'];

    await expect(readUnitList(lines)).rejects.toThrow('limit of 20000 units');
  });

  it('accepts a unit after 60,000 rows', async () => {
    const lines = ['Unit', '101', '\n'.repeat(60_000), '102'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101', '102'] });
  });

  it('accepts 20,000 units', async () => {
    const buildings = await readBuildings(listUnits(20_000));

    expect(buildings.Main).toHaveLength(20_000);
  });
});
