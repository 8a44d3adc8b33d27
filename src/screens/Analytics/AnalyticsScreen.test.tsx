import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { SetUp } from '../../../test/testPhone';
import type { AnalyticsFigures } from '../../services/analyticsQueries';

const range = { startDate: '2026-12-10', endDate: '2027-01-06' };
const week = {
  startDate: '2027-01-03',
  endDate: '2027-01-09',
  timezone: 'America/Chicago',
};
const porter = { porterName: 'Dana Reyes', porterEmail: 'dana@example.com' };
const figures: AnalyticsFigures = {
  unitCount: 220,
  collectedCount: 180,
  noBinCount: 20,
  timedRouteCount: 1,
  timedDurationMs: 7_200_000,
  timedCollectedCount: 180,
  completionPct: 90,
  averageRouteMs: 7_200_000,
  unitsPerHour: 90,
};

function buildSeries(value: number) {
  return {
    actual: [{ date: range.endDate, value }],
    fitted: [],
    projected: [],
  };
}

const setUp: SetUp = ({ server }) => {
  server.setRoute('get', '/analytics', () => ({
    ...range,
    totals: figures,
    previousTotals: { ...figures, completionPct: 92.1 },
    series: {
      completionPct: buildSeries(90),
      averageRouteMs: buildSeries(7_200_000),
      unitsPerHour: buildSeries(90),
    },
  }));
  server.setRoute('get', '/analytics/breakdown', () => ({
    ...range,
    items: [
      {
        key: 'a',
        name: 'Site A',
        figures: { ...figures, completionPct: null },
      },
      { key: 'b', name: 'Site B', figures: { ...figures, completionPct: 95 } },
      { key: 'c', name: 'Site C', figures: { ...figures, completionPct: 85 } },
    ],
  }));
  server.setRoute('get', '/hours', () => ({
    ...week,
    items: [
      {
        ...porter,
        porterId: 'dana',
        durationMs: 0,
        shiftCount: 1,
        openCount: 0,
        autoClosedCount: 1,
        flaggedCount: 0,
      },
    ],
  }));
  server.setRoute('get', '/hours/shifts', () => ({
    ...week,
    items: [
      {
        ...porter,
        id: 'shift',
        propertyName: 'Harbor Point',
        serviceDate: '2027-01-04',
        status: 'auto_closed' as const,
        clockInAt: '2027-01-05T02:00:00Z',
        clockOutAt: null,
        lastActivityAt: '2027-01-05T03:40:00Z',
        durationMs: null,
        collectedCount: 120,
        clockInAnomalyCodes: [],
        clockOutAnomalyCodes: [],
      },
    ],
  }));
  server.setRoute('get', '/analytics/export', () => new Response('csv'));
  server.setRoute('get', '/hours/export', () => new Response('csv'));
};

async function openAnalytics(): Promise<TestApp> {
  const app = await renderApp({ role: 'admin', setUp });
  await pressControl('tab', 'Analytics');
  return app;
}

/** Waits for the share sheet and returns the query of the exported file. */
async function getSharedExportQuery({ dependencies, server }: TestApp) {
  await waitFor(() => expect(dependencies.sharing.sharedFiles).toHaveLength(1));
  const request = server.requests.find(({ path }) => path.endsWith('/export'));
  return Object.fromEntries(request?.query ?? []);
}

describe('Analytics', () => {
  it('shows the completion rate with its counts and change', async () => {
    await openAnalytics();

    expect(
      await screen.findByText('180 of 200 collected · 20 with no bin out'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Down 2.1 pts vs. prior 28 nights'),
    ).toBeOnTheScreen();
  });

  it('charts the measure whose tile is pressed', async () => {
    await openAnalytics();

    await pressButton(/^Average route/);

    expect(
      screen.getByRole('adjustable', {
        name: /^Average route, .*: 2 h overall/,
      }),
    ).toBeOnTheScreen();
  });

  it('sorts a bar without a value last when the lowest come first', async () => {
    await openAnalytics();

    await pressButton('Show the lowest first');

    const labels = await screen.findAllByRole('button', { name: /^Site/ });
    expect(
      labels.map(label => label.props.accessibilityLabel.split(',')[0]),
    ).toEqual(['Site C', 'Site B', 'Site A']);
  });

  it('exports the range and filter on screen', async () => {
    const app = await openAnalytics();
    await pressButton(/^Site B/);

    await pressButton('Export CSV');
    await pressButton('By porter');

    expect(await getSharedExportQuery(app)).toEqual({
      ...range,
      propertyId: 'b',
      groupBy: 'porter',
    });
  });
});

describe('Hours', () => {
  it('marks an auto-closed shift and shows its last activity', async () => {
    await openAnalytics();
    await pressButton('Hours');

    await pressButton(/Dana Reyes/);

    expect(await screen.findByText('Auto-closed')).toBeOnTheScreen();
    expect(screen.getByText(/Last activity 9:40 PM/)).toBeOnTheScreen();
  });

  it('exports the selected week', async () => {
    const app = await openAnalytics();
    await pressButton('Hours');
    await pressButton('Previous week');

    await pressButton('Export CSV');
    await pressButton(/Totals for payroll/);

    expect(await getSharedExportQuery(app)).toEqual({
      date: '2026-12-27',
      groupBy: 'porter',
    });
  });
});
