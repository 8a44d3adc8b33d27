import { act, screen } from '@testing-library/react-native';

import { Refusal } from '../../../dev/server/routing';
import { fillField, pressButton } from '../../../test/interactions';
import {
  buildPropertySetup,
  openPropertySetup,
} from '../../../test/propertySetup';

const COORDINATES_LABEL = 'Coordinates or map link';

async function openForm({ isMapAvailable = true } = {}) {
  const property = buildPropertySetup({ geofenceRadiusM: 150 });
  const savedBodies: unknown[] = [];
  const app = await openPropertySetup(property, ({ server, dependencies }) => {
    dependencies.maps.isAvailable = isMapAvailable;
    server.setRoute('patch', '/properties/{id}', ({ body }) => {
      savedBodies.push(body);
      return property;
    });
  });
  await pressButton('Edit property');
  return {
    ...app,
    async saveForm() {
      await pressButton('Save property');
      await screen.findByText('Property saved');
      return savedBodies[0];
    },
  };
}

describe('property form', () => {
  it('saves the pin and radius that were set on the map', async () => {
    const { dependencies, saveForm } = await openForm();

    act(() => dependencies.maps.movePin({ lat: 33.1, lng: -96.5 }));
    await pressButton('Larger radius');

    expect(await saveForm()).toMatchObject({
      lat: 33.1,
      lng: -96.5,
      geofenceRadiusM: 160,
    });
  });

  it('saves pasted coordinates on an Android build without a map key', async () => {
    const { saveForm } = await openForm({ isMapAvailable: false });

    await fillField(COORDINATES_LABEL, '33.1° N, 96.5° W');

    expect(screen.queryByLabelText('Map of the geofence')).toBeNull();
    expect(await saveForm()).toMatchObject({ lat: 33.1, lng: -96.5 });
  });

  it("takes the phone's location", async () => {
    const { dependencies } = await openForm();
    dependencies.location.setState({ lat: 33.1, lng: -96.5 });

    await pressButton('Use my location');

    expect(
      await screen.findByDisplayValue('33.100000, -96.500000'),
    ).toBeOnTheScreen();
  });

  it('refuses an inaccurate location fix', async () => {
    const { dependencies } = await openForm();
    dependencies.location.setState({ lat: 33.1, accuracyM: 400 });

    await pressButton('Use my location');

    expect(await screen.findByText(/GPS signal is too weak/)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(/^33\.1/)).toBeNull();
  });

  it('keeps the input when saving fails', async () => {
    const { server } = await openForm();
    server.setRoute('patch', '/properties/{id}', () => {
      throw new Refusal(500, 'internal_error', 'request failed');
    });
    await fillField('Property name', 'Maple Court');

    await pressButton('Save property');

    expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Maple Court')).toBeOnTheScreen();
  });
});

describe('property setup', () => {
  it('warns of buildings that are on no route', async () => {
    await openPropertySetup(buildPropertySetup({ unroutedBuildingCount: 2 }));

    expect(
      await screen.findByRole('button', { name: 'Add to a route' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 buildings on no route')).toBeOnTheScreen();
  });

  it('archives a property with history instead of deleting it', async () => {
    const property = buildPropertySetup({ hasHistory: true });
    await openPropertySetup(property, ({ server }) =>
      server.setRoute('post', '/properties/{id}/archive', () =>
        Object.assign(property, { archivedAt: '2027-01-08T02:42:00.000Z' }),
      ),
    );

    await pressButton(/^Archive property/);
    await pressButton('Archive');

    expect(await screen.findByText('Restore property')).toBeOnTheScreen();
    expect(screen.queryByText('Delete property')).toBeNull();
  });
});
