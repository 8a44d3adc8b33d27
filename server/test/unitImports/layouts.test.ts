import { describe, expect, it } from 'vitest';
import { readBuildings, readUnitList } from './readUnitList.ts';

describe('unit column', () => {
  it.each([
    'Unit',
    'UNIT #',
    'Apt',
    'Apt. No.',
    'apartment_number',
    'Unit ID',
    'Units',
    'Unidad',
  ])('is found under the header "%s"', async header => {
    const lines = [`Resident,${header},Rent`, 'Ana Ruiz,101,1500'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101'] });
  });

  it('is preferred over an id or type column', async () => {
    const lines = ['Unit ID,Unit Type,Unit Number', '90017,A1,101'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101'] });
  });

  it('is found in a header of two rows', async () => {
    const lines = ['Unit,Unit,Market', 'Sq Ft,Number,Rent', '700,101,1500'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101'] });
  });

  it('is not confused with a count above the table', async () => {
    const lines = [
      'Units,Occupied',
      '2,1',
      '',
      'Apt,Rent',
      '101,900',
      '102,900',
    ];

    expect(await readBuildings(lines)).toEqual({ Main: ['101', '102'] });
  });

  it('is not confused with a value such as "Apartment"', async () => {
    const lines = ['Unit,Kind', '101,Apartment', '102,Apartment'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101', '102'] });
  });

  it('is the first of two with that name in one list', async () => {
    const lines = ['Unit,Plan,Unit,Resident', '101,A1,700,Ana'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101'] });
  });

  it('needs no header in a file of one column', async () => {
    expect(await readBuildings(['102', '101'])).toEqual({
      Main: ['101', '102'],
    });
  });
});

describe('unit number', () => {
  it.each([
    ['0103', '0103'],
    ['Apt #102b', '102B'],
    ['Unit 7', '7'],
    ['#12', '12'],
    ['"=""0103"""', '0103'],
    ['101.0', '101'],
    ['"1,601"', '1601'],
    ['204*', '204'],
    ['2 (Upper)', '2 (Upper)'],
    ['Cottage 3', 'Cottage 3'],
    ['101-B', '101-B'],
    ['PH', 'PH'],
  ])('reads %s as %s', async (cell, unitNumber) => {
    expect(await readBuildings(['Unit,Rent', `${cell},900`])).toEqual({
      Main: [unitNumber],
    });
  });

  it.each(['Office', '12-Jan', '1/4/2027', '$900'])(
    'reports the row of %s as unrecognized',
    async cell => {
      const { ignoredRows } = await readUnitList([
        'Unit,Rent',
        '',
        `${cell},900`,
      ]);

      expect(ignoredRows).toContainEqual({
        sheetName: null,
        rowNumber: 3,
        reason: 'unrecognized',
      });
    },
  );
});

describe('a value alone in its row', () => {
  it.each([
    ['A', 'B', 'C'],
    ['101 A', '101 B', '102 A'],
    ['8 Oak St', '10 Oak St', '12 Maple St'],
  ])('is the vacant unit %s beside unit %s', async (first, second, third) => {
    const lines = ['Unit,Resident', `${first},`, `${second},Ana`, `${third},`];

    expect(await readBuildings(lines)).toEqual({
      Main: [first, second, third],
    });
  });

  it('is reported when it could be a unit of another form', async () => {
    const { ignoredRows } = await readUnitList([
      'Unit,Resident',
      '101,Ana',
      'PH,',
    ]);

    expect(ignoredRows[0]).toMatchObject({
      rowNumber: 3,
      reason: 'unrecognized',
    });
  });
});

describe('rows that hold no unit', () => {
  const TABLE = ['Unit,Charge,Amount', '101,Rent,900', '102,Rent,900'];

  it.each([
    ['titles', ['Maple Court,,', 'As of 1/4/2027,,', ...TABLE]],
    ['charge rows', [...TABLE, ',Trash,30', ',Total,930']],
    ['totals', [...TABLE, '2 Units,,1800', 'Grand Total,,1800']],
    ['a repeated unit', [...TABLE, 'Future Residents,,', '102,Rent,950']],
    ['a titled summary', [...TABLE, 'Summary,,', 'SEC8,,0', 'A1,2,1800']],
    ['an untitled summary', [...TABLE, 'Floor Plan,Count,', 'A1,2,']],
    ['page footers', [...TABLE, 'Page 1 of 2,,Printed 1/4/2027']],
  ])('ignores %s', async (_description, lines) => {
    expect(await readBuildings(lines)).toEqual({ Main: ['101', '102'] });
  });

  it('reports a row after a summary that is formed like a unit', async () => {
    const { ignoredRows } = await readUnitList([
      ...TABLE,
      'Summary,,',
      '201,Rent,900',
    ]);

    expect(ignoredRows[0]).toMatchObject({
      rowNumber: 5,
      reason: 'unrecognized',
    });
  });

  it('continues after a header of charges below a unit', async () => {
    const lines = [
      'Unit,Resident,Rent',
      '101,Ana,900',
      ',Charge Code,Amount',
      '102,Bo,900',
    ];

    expect(await readBuildings(lines)).toEqual({ Main: ['101', '102'] });
  });

  it('continues after a page repeats the title and header', async () => {
    const pageTop = ['Maple Court,', 'Unit,Rent'];
    const lines = [...pageTop, '101,900', 'Page 1,', ...pageTop, '102,900'];

    expect(await readBuildings(lines)).toEqual({ Main: ['101', '102'] });
  });
});
