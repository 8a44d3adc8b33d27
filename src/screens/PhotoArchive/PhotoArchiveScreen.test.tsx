import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import {
  buildArchivePickup,
  buildArchiveUnit,
  buildDashboard,
  buildHistoryEntry,
  buildReturnVisit,
  SERVICE_DATE,
} from '../../../test/operationsFactories';
import { renderApp } from '../../../test/renderApp';
import type { ReturnVisit } from '../../services/returnVisitQueries';

async function openArchive(entry = buildHistoryEntry()) {
  const unit = buildArchiveUnit();
  const visits: ReturnVisit[] = [];
  const app = await renderApp({
    role: 'manager',
    setUp: ({ server, user }) => {
      server.setRoute('get', '/dashboard', () => buildDashboard());
      server.setRoute('get', '/archive/units', ({ query }) => ({
        items:
          query.get('number') === unit.number
            ? [{ ...unit, pickup: null }]
            : [],
        nextCursor: null,
      }));
      server.setRoute('get', '/archive/units/{id}', () => unit);
      server.setRoute('get', '/archive/units/{id}/history', () => ({
        items: [entry],
        nextCursor: null,
      }));
      server.setRoute('get', '/archive/pickups/{id}', () => ({
        ...buildArchivePickup(),
        ...entry.pickup,
        unit,
        isResult: true,
      }));
      server.setRoute('get', '/return-visits', () => ({
        items: visits,
        nextCursor: null,
      }));
      server.setRoute('post', '/return-visits', ({ body }) => {
        const visit = buildReturnVisit({ ...body, requesterId: user.id });
        visits.push(visit);
        return visit;
      });
      server.setRoute('delete', '/return-visits/{id}', () => {
        visits.pop();
        return undefined;
      });
    },
  });
  await pressButton('Photos');
  return app;
}

async function selectUnit(): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(/Look up a unit/), '204');
  await pressButton(/Building 2 · Unit 204/);
}

/** Opens the history of unit 204 from the dashboard: two taps and the unit number. */
async function openUnitHistory(entry = buildHistoryEntry()) {
  const app = await openArchive(entry);
  await selectUnit();
  return app;
}

async function requestReturnVisit(note: string): Promise<void> {
  await pressButton('Report a missed pickup');
  fireEvent.changeText(
    await screen.findByLabelText('Note for the porter'),
    note,
  );
  await pressButton('Request a return visit');
}

describe('unit lookup', () => {
  it("shows the proof of Tuesday's pickup after three taps and the unit number", async () => {
    await openUnitHistory();

    await pressButton(/Tuesday, Jan 5/);

    expect(await screen.findByText('Jan 5, 8:14 PM CST')).toBeOnTheScreen();
    expect(screen.getByText('On site · ±6 m')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Open the photo full screen' }),
    ).toBeOnTheScreen();
  });

  it("starts a unit's history at the date of the search", async () => {
    const { server } = await openArchive();
    server.setRoute('get', '/archive/units/{id}/history', ({ query }) => ({
      items: [
        buildHistoryEntry({
          serviceDate: query.get('endDate') ?? SERVICE_DATE,
        }),
      ],
      nextCursor: null,
    }));
    await pressButton('All nights');
    await pressControl('radio', /January 3,/);

    await selectUnit();

    expect(await screen.findByText('Sunday, Jan 3')).toBeOnTheScreen();
  });

  it("shows a photo's coordinates in the full-screen viewer", async () => {
    const location = {
      lat: 32.78,
      lng: -96.8,
      accuracyM: 6,
      distanceM: 20,
      isOnSite: true,
    };
    await openUnitHistory(
      buildHistoryEntry({ pickup: buildArchivePickup({ location }) }),
    );
    await pressButton(/Tuesday, Jan 5/);

    await pressButton('Open the photo full screen');

    expect(await screen.findByText('32.78000, -96.80000')).toBeOnTheScreen();
  });

  it('shows the distance of a photo that was not taken on site', async () => {
    const location = {
      lat: 32.78,
      lng: -96.8,
      accuracyM: 9,
      distanceM: 420,
      isOnSite: false,
    };
    await openUnitHistory(
      buildHistoryEntry({ pickup: buildArchivePickup({ location }) }),
    );

    await pressButton(/Tuesday, Jan 5/);

    expect(await screen.findByText('420 m away · ±9 m')).toBeOnTheScreen();
  });

  it('lists a superseded record with its reason', async () => {
    const superseded = buildArchivePickup({
      id: 'pickup-0',
      status: 'skipped',
      reason: 'loose_dog',
    });

    await openUnitHistory(buildHistoryEntry({ otherPickups: [superseded] }));

    expect(await screen.findByText('Loose dog · Luis O.')).toBeOnTheScreen();
  });

  it('gives the reason of a cancelled service', async () => {
    await openUnitHistory(
      buildHistoryEntry({
        outcome: 'cancelled',
        cancelReason: 'Ice storm',
        pickup: null,
      }),
    );

    expect(await screen.findByText('Ice storm')).toBeOnTheScreen();
  });
});

describe('return visits', () => {
  it('shows the status of a new request', async () => {
    await openUnitHistory();

    await requestReturnVisit('One bag is on the stairs');

    expect(await screen.findByText('Waiting for the porter')).toBeOnTheScreen();
  });

  it('requires a note', async () => {
    await openUnitHistory();

    await requestReturnVisit('  ');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('keeps the note when the request fails', async () => {
    const { server } = await openUnitHistory();
    server.injectFault(
      { type: 'drop_request' },
      { matches: ({ method }) => method === 'POST' },
    );

    await requestReturnVisit('One bag is on the stairs');

    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(
      screen.getByDisplayValue('One bag is on the stairs'),
    ).toBeOnTheScreen();
  });

  it('withdraws a request after confirmation', async () => {
    await openUnitHistory();
    await requestReturnVisit('One bag is on the stairs');

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect(await screen.findByText('No return visits')).toBeOnTheScreen();
  });
});
