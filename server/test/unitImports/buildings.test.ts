import { describe, expect, it } from 'vitest';
import { readBuildings } from './readUnitList.ts';

describe('building detection', () => {
  it.each([
    ['a column', ['Bldg,Apt', 'A,101', 'A,102', 'B,101']],
    ['a column of merged cells', ['Building,Unit', 'A,101', ',102', 'B,101']],
    [
      'a column that repeats the word',
      ['Building,Unit', 'Building A,101', 'bldg. a,102', 'Building B,101'],
    ],
    [
      'lists side by side',
      ['Bldg,Unit,,Bldg,Unit', 'A,101,,B,101', 'A,102,,,'],
    ],
    [
      'headings above lists side by side',
      ['Building A,Building B', 'Unit,Unit', '101,101', '102,'],
    ],
    [
      'a first heading that returns later',
      [
        'Building A,',
        'Unit,Rent',
        '101,900',
        'Building B,',
        '101,900',
        'Building A,',
        '102,900',
      ],
    ],
    ['a dash', ['Bldg-Unit', 'A-101', 'A - 102', 'B–101']],
    ['a letter', ['Unit', 'A101', 'a102', 'B101']],
    [
      'a letter, beside a constant column',
      [
        'Property,Unit',
        'Maple Court,A101',
        'Maple Court,A102',
        'Maple Court,B101',
      ],
    ],
    [
      'headings with subtotals',
      [
        'Unit,Rent',
        'Building A,1800',
        '101,900',
        '102,900',
        'Building B,900',
        '101,900',
      ],
    ],
    [
      'headings above repeated headers',
      [
        'Building A,',
        'Unit,Rent',
        '101,900',
        '102,900',
        'Building B,',
        'Unit,Rent',
        '101,900',
      ],
    ],
    [
      'headings that follow a summary',
      [
        'Unit,Rent',
        'Building A,',
        '101,900',
        '102,900',
        'Summary,',
        'C2,2',
        'Building B,',
        '101,900',
      ],
    ],
  ])('reads buildings from %s', async (_description, lines) => {
    expect(await readBuildings(lines)).toEqual({
      A: ['101', '102'],
      B: ['101'],
    });
  });

  it('reads a street address above units as their building', async () => {
    const lines = ['Unit,Rent', '12 Oak St,', '1,900', '14 Oak St,', '1,900'];

    expect(await readBuildings(lines)).toEqual({
      '12 Oak St': ['1'],
      '14 Oak St': ['1'],
    });
  });

  it('reads an address that several units share as their building', async () => {
    const lines = [
      'Address,Unit',
      '12 Oak St,1',
      '12 Oak St,2',
      '14 Oak St,1',
      '14 Oak St,2',
    ];

    expect(await readBuildings(lines)).toEqual({
      '12 Oak St': ['1', '2'],
      '14 Oak St': ['1', '2'],
    });
  });

  it("does not read each unit's own address as a building", async () => {
    const lines = ['Address,Unit', '12 Oak St #1,1', '12 Oak St #2,2'];

    expect(await readBuildings(lines)).toEqual({ Main: ['1', '2'] });
  });

  it('reads a marked heading that shares its row with a row counter', async () => {
    const lines = ['Row,Unit', '1,> East', '2,7', '3,> West', '4,7'];

    expect(await readBuildings(lines)).toEqual({ East: ['7'], West: ['7'] });
  });

  it("does not read a second resident's name as a building", async () => {
    const lines = [
      'Resident,Unit',
      'Ana Ruiz,',
      'Bo Ruiz,101',
      'Cy Tran,',
      'Di Tran,102',
    ];

    expect(await readBuildings(lines)).toEqual({ Main: ['101', '102'] });
  });

  it('splits four-digit numbers of a low-rise property', async () => {
    const lines = ['Unit', '1101', '1302', '12101'];

    expect(await readBuildings(lines)).toEqual({
      1: ['101', '302'],
      12: ['101'],
    });
  });

  it("does not split a tower's floors into buildings", async () => {
    const lines = ['Unit', '901', '1101', '2101'];

    expect(await readBuildings(lines)).toEqual({
      Main: ['901', '1101', '2101'],
    });
  });

  it('keeps a unit that does not fit the split in the default building', async () => {
    const lines = ['Unit', '1-01', '1-02', '2-01', '300'];

    expect(await readBuildings(lines)).toEqual({
      1: ['01', '02'],
      2: ['01'],
      Main: ['300'],
    });
  });
});

describe('import options', () => {
  it.each([
    [{ buildingSource: 'hundreds' }, { 4: ['418'], 12: ['1201'] }],
    [
      { buildingSource: 'column', buildingColumnIndex: 1 },
      { East: ['418'], West: ['1201'] },
    ],
    [{ unitColumnIndex: 2 }, { Main: ['7', '8'] }],
    [{ defaultBuildingLabel: 'Tower' }, { Tower: ['418', '1201'] }],
  ])('applies %j', async (options, expectedBuildings) => {
    const lines = ['Unit,Wing,Space', '418,East,7', '1201,West,8'];

    expect(await readBuildings(lines, options)).toEqual(expectedBuildings);
  });

  it('reads a file without a known header once the column is chosen', async () => {
    const lines = ['Name,Space', 'Ana Ruiz,101'];

    expect(await readBuildings(lines, { unitColumnIndex: 1 })).toEqual({
      Main: ['101'],
    });
  });
});
