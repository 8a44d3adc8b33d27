import { screen, userEvent } from '@testing-library/react-native';

import { Refusal } from '../../../dev/server/routing';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import {
  buildPropertySetup,
  openPropertySetup,
} from '../../../test/propertySetup';
import type { Schemas } from '../../types/api';

const PROPERTY = buildPropertySetup();
const BUILDING: Schemas['BuildingDetail'] = {
  id: 'building-a',
  label: 'A',
  active: true,
  unitCount: 3,
  isRouted: true,
  property: PROPERTY,
  units: ['101', '102', '103'].map(number => ({
    id: `unit-${number}`,
    number,
    active: true,
  })),
};
const PREVIEW: Schemas['UnitImportPreview'] = {
  buildings: [{ label: '1', unitNumbers: ['101'] }],
  ignoredRows: [],
  ignoredRowCounts: [],
  ignoredSheetNames: [],
  columnNames: ['Unit'],
  unitColumnIndex: 0,
  buildingSource: 'thousands',
  buildingColumnIndex: null,
  addedBuildingCount: 1,
  addedUnitCount: 1,
};
const PREVIEW_PATH = '/properties/{id}/unit-imports/preview';

async function openBuildings() {
  const app = await openPropertySetup(PROPERTY, ({ server, dependencies }) => {
    server.setRoute('get', '/properties/{id}/buildings', () => ({
      items: [BUILDING],
      nextCursor: null,
    }));
    server.setRoute('get', '/buildings/{id}', () => BUILDING);
    server.setRoute('post', PREVIEW_PATH, () => PREVIEW);
    dependencies.filePicker.setNextSelection({
      name: 'units.csv',
      mimeType: 'text/csv',
      content: 'Unit\n1101',
    });
  });
  await pressButton(/^Buildings and units/);
  return app;
}

describe('buildings and units', () => {
  it('adds a building with the units of its ranges', async () => {
    const { server } = await openBuildings();
    const createBuilding = jest.fn(() => BUILDING);
    server.setRoute('post', '/properties/{id}/buildings', createBuilding);

    await pressButton('Add building');
    await fillField('Building name or number', 'B');
    await fillField('Unit numbers', '101-102, 201');
    await pressButton('Save building');

    await screen.findByText(/added to the end of the route/);
    expect(createBuilding).toHaveBeenCalledWith(
      expect.objectContaining({
        body: { label: 'B', unitNumbers: ['101', '102', '201'] },
      }),
    );
  });

  it('shows a unit number that is in use beside the field', async () => {
    const { server } = await openBuildings();
    server.setRoute('patch', '/units/{id}', () => {
      throw new Refusal(409, 'unit_number_in_use', 'number is in use');
    });
    await pressButton(/Building A/);
    await pressButton('Unit 101');
    await pressButton('Rename');

    await fillField('Unit number', '102');
    await pressButton('Save');

    expect(
      await screen.findByText(/already has a unit with this number/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('102')).toBeOnTheScreen();
  });

  it('moves a selected unit to the pressed position', async () => {
    const { server } = await openBuildings();
    const reorderUnits = jest.fn();
    server.setRoute('put', '/buildings/{id}/unit-order', reorderUnits);
    await pressButton(/Building A/);
    await pressButton('Walking order');

    await userEvent.press(await screen.findByText('Unit 103'));
    await userEvent.press(screen.getByText('Unit 101'));
    await pressButton('Save order');

    await screen.findByRole('button', { name: 'Add units' });
    expect(reorderUnits).toHaveBeenCalledWith(
      expect.objectContaining({
        body: { ids: ['unit-103', 'unit-101', 'unit-102'] },
      }),
    );
  });
});

describe('unit import', () => {
  it('imports the preview of the changed building source', async () => {
    const { server } = await openBuildings();
    const buildings = [{ label: 'Main', unitNumbers: ['1101'] }];
    const importUnits = jest.fn(() => PREVIEW);
    server.setRoute('post', '/properties/{id}/unit-imports', importUnits);
    await pressButton('Import');
    await pressButton('Choose a file');
    await pressButton(/^Split buildings by/);
    server.setRoute('post', PREVIEW_PATH, () => ({ ...PREVIEW, buildings }));

    await pressControl('radio', /^Don't split/);
    await screen.findByText('1101');
    await pressButton('Import 1 unit');

    await screen.findByText('1 unit added');
    expect(importUnits).toHaveBeenCalledWith(
      expect.objectContaining({ body: { buildings } }),
    );
  });

  it('names the cause when the file is refused', async () => {
    const { server } = await openBuildings();
    server.setRoute('post', PREVIEW_PATH, () => {
      throw new Refusal(415, 'unit_list_not_utf8', 'invalid UTF-8');
    });

    await pressButton('Import');
    await pressButton('Choose a file');

    expect(await screen.findByText(/isn't UTF-8/)).toBeOnTheScreen();
  });

  it("deletes the phone's copy of a file above the size limit", async () => {
    const { dependencies } = await openBuildings();
    const deleteCopy = jest.spyOn(dependencies.filePicker, 'deleteCopy');
    dependencies.filePicker.setNextSelection({
      name: 'large.csv',
      mimeType: 'text/csv',
      content: new Uint8Array(10 * 1024 * 1024 + 1),
    });

    await pressButton('Import');
    await pressButton('Choose a file');

    await screen.findByText(/over the limit of 10 MB/);
    expect(deleteCopy).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'large.csv' }),
    );
  });

  it("deletes the phone's copy of the file on leaving", async () => {
    const { dependencies } = await openBuildings();
    const deleteCopy = jest.spyOn(dependencies.filePicker, 'deleteCopy');
    await pressButton('Import');
    await pressButton('Choose a file');
    await screen.findByText('Check the import');

    await pressButton('Back');

    expect(deleteCopy).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'units.csv' }),
    );
  });
});
