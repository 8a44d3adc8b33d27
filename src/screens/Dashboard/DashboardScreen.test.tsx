import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import {
  buildArchivePickup,
  buildDashboard,
  buildDashboardProperty,
  buildPropertyOverview,
  buildUnitResult,
  SERVICE_DATE,
} from '../../../test/operationsFactories';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { buildScheduledService } from '../../../test/scheduleSupport';
import type { TestPhoneOptions } from '../../../test/testPhone';
import type { DashboardProperty } from '../../services/dashboardQueries';

/** The server returns `property` as it is at the time of each request. */
async function renderDashboard(
  overrides: Partial<DashboardProperty> = {},
  { role = 'admin', setUp }: TestPhoneOptions = {},
) {
  const property = buildDashboardProperty(overrides);
  const app = await renderApp({
    role,
    setUp: environment => {
      environment.server.setRoute('get', '/dashboard', () =>
        buildDashboard([property]),
      );
      return setUp?.(environment);
    },
  });
  await screen.findByText(property.name);
  // The app refetches once after its event stream opens.
  await advanceTime(2_000);
  return { ...app, property };
}

describe('property cards', () => {
  it.each([
    ['active', 'Luis O. · GPS 1 min ago'],
    ['late', '42 min late · Luis O.'],
    ['idle', 'Luis O. · Nothing for 25 min'],
    ['incomplete', 'Clocked out with 36 units pending'],
    ['done', 'Finished 8:17 PM'],
  ] as const)('describes the status %s', async (status, expectedText) => {
    await renderDashboard({ status });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Reassign for a late start and allows for a phone without signal', async () => {
    await renderDashboard({ status: 'late' });

    expect(screen.getByRole('button', { name: 'Reassign' })).toBeOnTheScreen();
    expect(screen.getByText(/may have no signal/)).toBeOnTheScreen();
  });

  it('opens the late service from Reassign', async () => {
    const { server } = await renderDashboard({ status: 'late' });
    server.setRoute('get', '/scheduled-services/{id}', () =>
      buildScheduledService(),
    );

    await pressButton('Reassign');

    expect(
      await screen.findByRole('heading', { name: 'Porters' }),
    ).toBeOnTheScreen();
  });

  it('does not offer Reassign to a manager', async () => {
    await renderDashboard({ status: 'late' }, { role: 'manager' });

    expect(screen.queryByRole('button', { name: 'Reassign' })).toBeNull();
  });
});

describe('live updates', () => {
  it('shows a pickup within a second of its event', async () => {
    const { server, property } = await renderDashboard();

    property.collectedCount = 13;
    server.publishChange({ topic: 'progress', propertyId: property.id });
    await advanceTime(1_000);

    expect(screen.getByText('13 collected')).toBeOnTheScreen();
  });

  it('shows a pickup that arrived while the stream was dropped, without a manual refresh', async () => {
    const { dependencies, property } = await renderDashboard();
    act(() => dependencies.connectivity.setOnline(false));
    await advanceTime(1_000);

    property.collectedCount = 13;
    act(() => dependencies.connectivity.setOnline(true));
    await advanceTime(5_000);

    expect(screen.getByText('13 collected')).toBeOnTheScreen();
  });

  it('polls while the stream cannot connect', async () => {
    const { property } = await renderDashboard(
      {},
      {
        setUp: ({ server }) =>
          server.injectFault({ type: 'drop_request' }, { path: '/events' }),
      },
    );

    property.collectedCount = 13;
    await advanceTime(15_000);

    expect(screen.getByText('13 collected')).toBeOnTheScreen();
  });

  it('shows a late start, which no event announces', async () => {
    const { property } = await renderDashboard({ status: 'scheduled' });

    property.status = 'late';
    await advanceTime(31_000);

    expect(screen.getByText('Late')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('requests the chosen region', async () => {
    const { server } = await renderDashboard();
    server.setRoute('get', '/dashboard', ({ query }) =>
      buildDashboard([
        buildDashboardProperty({ name: `${query.get('region')} Lofts` }),
      ]),
    );

    await pressButton('All regions');
    await pressControl('radio', 'Fort Worth');

    expect(await screen.findByText('Fort Worth Lofts')).toBeOnTheScreen();
  });

  it("does not show tonight's properties for another date while offline", async () => {
    const { dependencies, property } = await renderDashboard();
    act(() => dependencies.connectivity.setOnline(false));

    await pressButton('Tonight');
    await pressControl('radio', /January 5/);

    await screen.findByText(/You're offline/);
    expect(screen.queryByText(property.name)).toBeNull();
  });

  it('clears a region whose request failed', async () => {
    const { server, property } = await renderDashboard();
    server.injectFault(
      { type: 'drop_request' },
      { matches: ({ query }) => query.has('region') },
    );
    await pressButton('All regions');
    await pressControl('radio', 'Fort Worth');
    await screen.findByRole('button', { name: 'Retry' });

    await pressButton('Fort Worth');
    await pressControl('radio', 'All regions');

    expect(await screen.findByText(property.name)).toBeOnTheScreen();
  });

  it('restores the list after a search without matches', async () => {
    const { server, property } = await renderDashboard();
    server.setRoute('get', '/dashboard', ({ query }) =>
      buildDashboard(query.has('search') ? [] : [property]),
    );
    await pressButton('Search');
    fireEvent.changeText(
      screen.getByLabelText('Property, address or porter'),
      'Nowhere',
    );

    await pressButton('Show all properties');

    expect(await screen.findByText(property.name)).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('shows the property of a pressed marker', async () => {
    const { server } = await renderDashboard();
    const marker = {
      lat: 32.7,
      lng: -96.8,
      serviceDate: SERVICE_DATE,
      status: 'done',
      completionPct: 100,
    } as const;
    server.setRoute('get', '/dashboard/markers', () => ({
      items: ['Alder Creek', 'Stonegate'].map(name => ({
        ...marker,
        id: name,
        name,
      })),
      nextCursor: null,
    }));

    await userEvent.press(screen.getByRole('radio', { name: 'Map' }));
    await pressButton('Stonegate, Done');

    expect(screen.getByText('Stonegate')).toBeOnTheScreen();
  });

  it('is not offered without a map key', async () => {
    await renderDashboard(
      {},
      { setUp: ({ dependencies }) => (dependencies.maps.isAvailable = false) },
    );

    expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
  });
});

describe('property overview', () => {
  it('shows why a unit was skipped', async () => {
    const { server } = await renderDashboard();
    const pickup = buildArchivePickup({
      status: 'skipped',
      reason: 'loose_dog',
    });
    server.setRoute('get', '/properties/{id}/overview', () =>
      buildPropertyOverview(),
    );
    server.setRoute('get', '/archive/results', () => ({
      items: [buildUnitResult({ outcome: 'skipped', pickup })],
      nextCursor: null,
    }));

    await pressButton(/Alder Creek/);
    await pressButton(/Building 2/);

    expect(await screen.findByText('Loose dog')).toBeOnTheScreen();
  });

  it("opens a building's units on an earlier date", async () => {
    const { server } = await renderDashboard();
    server.setRoute('get', '/properties/{id}/overview', ({ query }) =>
      buildPropertyOverview({ serviceDate: query.get('date') ?? SERVICE_DATE }),
    );
    server.setRoute('get', '/archive/results', () => ({
      items: [buildUnitResult()],
      nextCursor: null,
    }));

    await pressButton(/Alder Creek/);
    await pressButton('Previous night');
    await pressButton(/Building 2/);

    expect(
      await screen.findByLabelText('Unit 204, Collected'),
    ).toBeOnTheScreen();
    const request = server.requests.find(
      ({ path }) => path === '/archive/results',
    );
    expect(request?.query.toString()).toBe(
      'propertyId=property-1&date=2027-01-06&buildingId=building-2',
    );
  });
});

it('asks the admin of a new company to add a property', async () => {
  await renderApp({
    role: 'admin',
    setUp: ({ server }) => {
      server.setRoute('get', '/dashboard', () => buildDashboard([]));
      server.setRoute('get', '/setup/status', () => ({
        nextStep: 'property' as const,
        propertyId: null,
      }));
    },
  });

  expect(await screen.findByText('Add your first property.')).toBeOnTheScreen();
});
