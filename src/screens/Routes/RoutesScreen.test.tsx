import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import {
  buildPropertySetup,
  openPropertySetup,
} from '../../../test/propertySetup';
import {
  buildPage,
  buildPorter,
  expectRequestBody,
} from '../../../test/scheduleSupport';
import type { ServiceRoute } from '../../services/serviceRouteQueries';

const BUILDINGS = ['A', 'B'].map(label => ({
  id: label,
  label,
  active: true,
  unitCount: 3,
  isRouted: false,
}));
const PORTERS = [
  buildPorter('dana', 'Dana Reyes'),
  buildPorter('luis', 'Luis Ortega'),
];
const ROUTE: ServiceRoute = {
  id: 'route-1',
  name: 'North loop',
  buildingOrder: ['A', 'B'],
  serviceDays: [1],
  windowStart: '20:00',
  windowEnd: '23:00',
  defaultPorters: [{ weekday: 1, porterIds: ['luis'] }],
  nextService: null,
};

async function openRouteForm(
  storedRoute?: ServiceRoute,
  buildings = BUILDINGS,
) {
  let routes = storedRoute ? [storedRoute] : [];
  const saveRoute = jest.fn(() => ROUTE);
  await openPropertySetup(buildPropertySetup(), ({ server: { setRoute } }) => {
    setRoute('get', '/users', () => buildPage(PORTERS));
    setRoute('get', '/properties/{id}/buildings', () => buildPage(buildings));
    setRoute('get', '/properties/{id}/routes', () => buildPage(routes));
    setRoute('post', '/properties/{id}/routes', saveRoute);
    setRoute('put', '/routes/{id}', saveRoute);
    setRoute('delete', '/routes/{id}', () => {
      routes = [];
    });
  });
  await pressButton(/^Routes/);
  await pressButton(storedRoute ? /North loop/ : 'Add route');
  return saveRoute;
}

describe('the route form', () => {
  it('proposes every building from Sunday through Thursday', async () => {
    const saveRoute = await openRouteForm();

    await pressButton('Save route');

    await expectRequestBody(
      saveRoute,
      expect.objectContaining({
        buildingOrder: ['A', 'B'],
        serviceDays: [0, 1, 2, 3, 4],
      }),
    );
  });

  it('asks for units when the property has no building', async () => {
    await openRouteForm(undefined, []);

    expect(await screen.findByText('Add units first')).toBeOnTheScreen();
  });

  it('saves a changed building order', async () => {
    const saveRoute = await openRouteForm(ROUTE);

    await pressButton(/^Building order/);
    await pressButton('Move Building B up');
    await pressButton('Done');
    await pressButton('Save route');

    await expectRequestBody(
      saveRoute,
      expect.objectContaining({ buildingOrder: ['B', 'A'] }),
    );
  });

  it('saves different porters for one weekday', async () => {
    const saveRoute = await openRouteForm(ROUTE);

    await pressControl('checkbox', 'Tuesday');
    await pressControl('switch', 'Same porters every night');
    await pressButton('Tuesday, Luis Ortega');
    await pressControl('checkbox', 'Dana Reyes');
    await pressButton('Done (2)');
    await pressButton('Save route');

    const defaultPorters = [
      { weekday: 1, porterIds: ['luis'] },
      { weekday: 2, porterIds: ['luis', 'dana'] },
    ];
    await expectRequestBody(
      saveRoute,
      expect.objectContaining({ defaultPorters }),
    );
  });

  it('requires a service day', async () => {
    await openRouteForm(ROUTE);

    await pressControl('checkbox', 'Monday');
    await pressButton('Save route');

    expect(
      await screen.findByText('Choose at least one night.'),
    ).toBeOnTheScreen();
  });

  it('removes an edited route and returns to the list', async () => {
    await openRouteForm(ROUTE);
    await pressControl('checkbox', 'Tuesday');

    await pressButton('Remove route');
    await pressButton('Yes, remove it');

    expect(
      await screen.findByRole('heading', { name: 'No routes yet' }),
    ).toBeOnTheScreen();
  });
});
