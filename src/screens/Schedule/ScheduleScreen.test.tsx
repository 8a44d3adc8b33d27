import { screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/server/routing';
import { buildProperty, DURING_WINDOW_AT } from '../../../test/factories';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import {
  buildPage,
  buildPorter,
  buildScheduledService,
  expectRequestBody,
} from '../../../test/scheduleSupport';
import type { Role } from '../../domain';

const LUIS = buildPorter('luis', 'Luis Ortega');
const DANA = buildPorter('dana', 'Dana Reyes');
const SAM = buildPorter('sam', 'Sam Kim');
const SHARED_SERVICE = buildScheduledService({
  status: 'active',
  porters: [LUIS, SAM].map(porter => ({
    ...porter,
    isAssigned: true,
    hasOpenShift: true,
  })),
});
const PREVIEW = {
  serviceCount: 3,
  propertyCount: 2,
  porterCount: 2,
  openShiftCount: 0,
  restorableCount: 0,
};

async function openSchedule(
  service = buildScheduledService(),
  preview = PREVIEW,
) {
  const handlers = {
    setPorters: jest.fn(() => service),
    cancelServices: jest.fn(() => ({ serviceCount: 3 })),
    restoreServices: jest.fn(() => ({ serviceCount: 1 })),
  };
  await renderApp({
    role: 'admin',
    setUp({ server: { setRoute } }) {
      setRoute('get', '/users', () => buildPage([DANA, LUIS, SAM]));
      setRoute('get', '/properties', () =>
        buildPage([buildProperty({ region: 'North' })]),
      );
      setRoute('get', '/schedule/days', () =>
        buildPage([
          {
            serviceDate: '2027-01-07',
            serviceCount: 3,
            unassignedCount: 2,
            cancelledCount: 0,
          },
        ]),
      );
      setRoute('get', '/scheduled-services', () => buildPage([service]));
      setRoute('get', '/scheduled-services/{id}', () => service);
      setRoute('get', '/schedule/cancellation-preview', () => preview);
      setRoute('put', '/scheduled-services/{id}/porters', handlers.setPorters);
      setRoute('post', '/schedule/cancel', handlers.cancelServices);
      setRoute('post', '/schedule/restore', handlers.restoreServices);
    },
  });
  await pressControl('tab', 'Setup');
  await pressButton(/^Schedule/);
  return handlers;
}

describe('the week', () => {
  it('marks a date with its unassigned services', async () => {
    await openSchedule();

    expect(
      await screen.findByRole('checkbox', {
        name: 'Thursday, Jan 7, 2 unassigned',
      }),
    ).toBeOnTheScreen();
  });
});

describe('a scheduled service', () => {
  it('shows that its porter has clocked out during the window', async () => {
    await openSchedule(
      buildScheduledService({ status: 'scheduled', hasShift: true }),
    );

    expect(await screen.findByText('Clocked out')).toBeOnTheScreen();
  });

  it('assigns a porter', async () => {
    const { setPorters } = await openSchedule();

    await pressButton(/Juniper Flats/);
    await pressButton('Assign a porter');
    await pressControl('checkbox', /Dana Reyes/);
    await pressButton('Done (1)');

    await expectRequestBody(setPorters, { porterIds: ['dana'] });
  });

  it('replaces one porter and keeps the other', async () => {
    const { setPorters } = await openSchedule(SHARED_SERVICE);

    await pressButton(/Juniper Flats/);
    await pressButton(/Luis Ortega/);
    await pressButton('Replace with another porter');
    await pressControl('radio', /Dana Reyes/);

    await expectRequestBody(setPorters, { porterIds: ['sam', 'dana'] });
  });

  it('offers no change after its window has ended', async () => {
    await openSchedule({ ...SHARED_SERVICE, status: 'ended' });

    await pressButton(/Juniper Flats/);
    await screen.findByText('Luis Ortega');

    expect(
      screen.queryByRole('button', {
        name: /Luis Ortega|Add a porter|Cancel this night/,
      }),
    ).toBeNull();
  });

  it('is restored alone', async () => {
    const { restoreServices } = await openSchedule(
      buildScheduledService({ status: 'cancelled', isRestorable: true }),
    );

    await pressButton(/Juniper Flats/);
    await pressButton('Restore service');
    await pressButton('Yes, restore');

    await expectRequestBody(restoreServices, {
      serviceDate: '2027-01-07',
      scheduledServiceId: 'service-1',
    });
  });
});

describe('a cancellation', () => {
  it('uses the date and region that the week shows', async () => {
    const { cancelServices } = await openSchedule();
    await pressButton('All properties');
    await pressControl('radio', /^North/);
    await pressControl('checkbox', /^Saturday/);

    await pressButton('Cancel a night');
    await pressControl('radio', 'Holiday');
    await pressButton('Cancel 3 routes');

    await expectRequestBody(cancelServices, {
      serviceDate: '2027-01-09',
      region: 'North',
      reason: 'Holiday',
    });
  });

  it('requires a reason', async () => {
    await openSchedule();

    await pressButton('Cancel a night');
    await pressButton('Cancel 3 routes');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('keeps the reason after a failed request', async () => {
    const { cancelServices } = await openSchedule();
    cancelServices.mockImplementation(() => {
      throw new Refusal(429, 'rate_limited', 'rate limit is exceeded');
    });
    await pressButton('Cancel a night');
    await fillField('Reason', 'Ice storm');

    await pressButton('Cancel 3 routes');

    await screen.findByText(/Too many attempts/);
    expect(screen.getByDisplayValue('Ice storm')).toBeOnTheScreen();
  });

  it('is disabled when it would affect nothing', async () => {
    await openSchedule(undefined, { ...PREVIEW, serviceCount: 0 });

    await pressButton('Cancel a night');

    await screen.findByText(/nothing to cancel/);
    expect(
      screen.getByRole('button', { name: 'Cancel service' }),
    ).toBeDisabled();
  });
});

describe('a cancellation notification', () => {
  async function pressNotification(role: Role) {
    const app = await renderApp({
      role,
      setUp({ server }) {
        const content = {
          kind: 'service_cancelled',
          propertyId: 'property-1',
          propertyName: 'Juniper Flats',
          scheduledServiceId: 'service-1',
          serviceDate: '2027-01-07',
          reason: 'Ice storm',
        } as const;
        server.setRoute('get', '/notifications', () =>
          buildPage([
            {
              id: 'notification-1',
              title: '',
              body: '',
              createdAt: DURING_WINDOW_AT,
              readAt: null,
              content,
            },
          ]),
        );
      },
    });
    await pressButton(/^Notifications/);
    await pressButton(/Ice storm/);
    return app;
  }

  it("opens a porter's home screen", async () => {
    await pressNotification('porter');

    expect(
      await screen.findByRole('heading', { name: /^Hi, / }),
    ).toBeOnTheScreen();
  });

  it("opens a manager's property overview", async () => {
    const { server } = await pressNotification('manager');

    await waitFor(() =>
      expect(server.requests).toContainEqual(
        expect.objectContaining({ path: '/properties/property-1/overview' }),
      ),
    );
  });
});
