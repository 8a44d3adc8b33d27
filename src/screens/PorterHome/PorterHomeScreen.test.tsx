import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildAssignmentWithOpenShift,
  buildProperty,
} from '../../../test/factories';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  moveFromSite,
  pressRouteButton,
  publishUnitChange,
  renderHome,
  RETURN_VISIT,
  setForeground,
} from '../../../test/renderRoute';
import type { SetUp, TestEnvironment } from '../../../test/testPhone';
import { goOffline } from '../../../test/testPorter';
import type { Assignment } from '../../types/api';

const THREE_HOURS_MS = 10_800_000;

const renderBeforeShift = (setUp?: SetUp) =>
  renderHome({ assignment: buildAssignment(), setUp });
const getClockInButton = () => screen.getByRole('button', { name: 'Clock In' });

async function emitNextFix({ dependencies }: TestEnvironment): Promise<void> {
  await advanceTime(3_000);
  act(() => dependencies.location.emitFix());
}

describe('clock-in', () => {
  it('is disabled 400 m from the property, and shows the distance', async () => {
    await renderBeforeShift(phone => moveFromSite(phone, 400));

    expect(getClockInButton()).toBeDisabled();
    expect(screen.getByText('400 m outside site')).toBeVisible();
    expect(screen.getByText('Clock in within 150 m')).toBeVisible();
  });

  it('opens a shift with position and time 30 m from the property', async () => {
    const { server } = await renderBeforeShift(phone =>
      moveFromSite(phone, 30),
    );
    const clockInAt = new Date().toISOString();

    await pressRouteButton('Clock In');

    expect([...server.state.shifts.values()]).toMatchObject([
      {
        status: 'open',
        clockInAt,
        clockInLat: expect.closeTo(30.26747, 5),
        clockInLng: -97.7431,
      },
    ]);
    expect(screen.getByRole('button', { name: 'Photo 101' })).toBeVisible();
  });

  it('opens one shift on a double tap', async () => {
    const { server } = await renderBeforeShift();
    const button = getClockInButton();

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(1_000);

    expect(server.state.shifts.size).toBe(1);
  });

  it('waits for better GPS until the accuracy is within 100 m', async () => {
    const { dependencies } = await renderBeforeShift(phone =>
      phone.dependencies.location.setState({ accuracyM: 120 }),
    );
    expect(screen.getByText('Waiting for better GPS')).toBeVisible();
    expect(getClockInButton()).toBeDisabled();

    act(() => dependencies.location.setState({ accuracyM: 100 }));

    expect(getClockInButton()).toBeEnabled();
  });

  it('is disabled while the OS repeats a fix that is ten minutes old', async () => {
    const app = await renderBeforeShift(({ dependencies }) =>
      dependencies.location.setState({
        cachedFixTimestampMs: Date.now() - 600_000,
      }),
    );

    await emitNextFix(app);

    expect(getClockInButton()).toBeDisabled();
    expect(screen.getByText('Your location is out of date')).toBeVisible();
  });

  it.each([
    ['the device clock', 0],
    ['a clock three hours ahead', THREE_HOURS_MS],
  ])(
    'is disabled 30 s after the last fix stamped by %s',
    async (_, satelliteTimeOffsetMs) => {
      await renderBeforeShift(({ dependencies }) =>
        dependencies.location.setState({ satelliteTimeOffsetMs }),
      );
      expect(getClockInButton()).toBeEnabled();

      await advanceTime(32_000);

      expect(getClockInButton()).toBeDisabled();
    },
  );

  it('is enabled by the second fix when the device clock is three hours ahead', async () => {
    const app = await renderBeforeShift(({ dependencies }) =>
      dependencies.location.setState({
        satelliteTimeOffsetMs: -THREE_HOURS_MS,
      }),
    );

    await emitNextFix(app);

    expect(getClockInButton()).toBeEnabled();
  });

  it('is disabled 30 s after the last fix although the device clock was set back', async () => {
    const { dependencies } = await renderBeforeShift();

    dependencies.clock.advanceTime(-THREE_HOURS_MS);
    await advanceTime(32_000);

    expect(getClockInButton()).toBeDisabled();
  });

  it('is disabled before the first fix', async () => {
    await renderBeforeShift(({ dependencies }) =>
      dependencies.location.setState({ errorCode: 'timeout' }),
    );

    expect(getClockInButton()).toBeDisabled();
    expect(screen.getByText('Finding your location…')).toBeVisible();
  });

  it('asks to clock out of the open shift before a second one', async () => {
    const app = await renderHome({
      setUp: ({ server, user }) =>
        server.addAssignment(
          user.id,
          buildAssignment({ property: buildProperty({ name: 'The Marlowe' }) }),
        ),
    });

    await pressRouteButton('Clock In');

    expect(screen.getByText(/still clocked in at Alder Creek/)).toBeVisible();
    expect(app.server.state.shifts.size).toBe(1);
  });

  it('works offline after a restart', async () => {
    const app = await renderBeforeShift();
    await app.restart(goOffline);
    await screen.findByText('On site');

    await pressRouteButton('Clock In');

    expect(screen.getByRole('button', { name: 'Photo 101' })).toBeVisible();
    expect(screen.getByRole('button', { name: '1 to send' })).toBeVisible();
  });
});

describe('location access', () => {
  it('explains the permission before the system prompt', async () => {
    const { dependencies } = await renderBeforeShift(phone =>
      phone.dependencies.permissions.setStatus('location', 'undetermined'),
    );
    expect(screen.getByText('Share your location')).toBeVisible();
    expect(dependencies.permissions.promptedNames).toEqual([]);

    await pressRouteButton('Continue');

    expect(dependencies.permissions.promptedNames).toEqual(['location']);
    expect(getClockInButton()).toBeEnabled();
  });

  it.each<[string, string, SetUp]>([
    [
      'Location access is off',
      'app',
      ({ dependencies }) =>
        dependencies.permissions.setStatus('location', 'blocked'),
    ],
    [
      'Precise location is off',
      'app',
      ({ dependencies }) =>
        dependencies.permissions.setLocationPrecision('approximate'),
    ],
    [
      'Location is turned off',
      'location',
      ({ dependencies }) =>
        dependencies.location.setState({ errorCode: 'services_off' }),
    ],
  ])('says "%s" and links to the %s settings', async (title, page, setUp) => {
    const { dependencies } = await renderBeforeShift(setUp);

    await pressRouteButton('Open settings');

    expect(screen.getByText(title)).toBeVisible();
    expect(getClockInButton()).toBeDisabled();
    expect(dependencies.permissions.openedSettings).toEqual([page]);
  });

  it('notices a permission that was granted in the settings', async () => {
    const app = await renderBeforeShift(({ dependencies }) =>
      dependencies.permissions.setStatus('location', 'blocked'),
    );

    await setForeground(app, false);
    app.dependencies.permissions.setStatus('location', 'granted');
    await setForeground(app, true);

    expect(await screen.findByText('On site')).toBeVisible();
  });

  it('stops the GPS on another tab', async () => {
    const { dependencies } = await renderBeforeShift();
    expect(dependencies.location.getWatchCount()).toBe(1);

    fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
    await advanceTime(100);

    expect(dependencies.location.getWatchCount()).toBe(0);
  });
});

it('explains the notification permission before the system prompt', async () => {
  const { dependencies } = await renderBeforeShift(phone =>
    phone.dependencies.permissions.setStatus('notifications', 'undetermined'),
  );
  expect(screen.getByText(/Get notified of return visits/)).toBeVisible();

  await pressRouteButton('Turn on');

  expect(dependencies.permissions.promptedNames).toEqual(['notifications']);
});

describe('at 12:05 AM', () => {
  const NEXT_SERVICE = {
    serviceDate: '2027-01-08',
    windowStartAt: '2027-01-09T02:00:00.000Z',
    windowEndAt: '2027-01-09T05:00:00.000Z',
  };

  const renderAfterMidnight = (overrides: Partial<Assignment>) =>
    renderHome({
      assignment: buildAssignment(overrides),
      setUp: () => jest.setSystemTime(new Date('2027-01-08T06:05:00.000Z')),
    });

  it.each([
    ["Tonight's routes", 'open', { windowEndAt: '2027-01-08T07:00:00.000Z' }],
    ['Last night', 'over', { windowEndAt: '2027-01-08T05:00:00.000Z' }],
    ['Coming up', 'in the evening', NEXT_SERVICE],
  ])('shows "%s" for a window that is %s', async (name, _, overrides) => {
    await renderAfterMidnight(overrides);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  it.each([
    ['Cancel', 0],
    ['Clock in anyway', 1],
  ])(
    'asks before a clock-in for the next service date, and "%s" opens %i shifts',
    async (answer, expectedCount) => {
      const { server } = await renderAfterMidnight(NEXT_SERVICE);

      await pressRouteButton('Clock In');
      await pressRouteButton(answer);

      expect(server.state.shifts.size).toBe(expectedCount);
    },
  );
});

describe('heartbeat', () => {
  it('reports the position each minute of a shift', async () => {
    const { server, assignment } = await renderHome();

    await advanceTime(120_000);

    const heartbeat = { shiftId: assignment.openShift?.id, lat: 30.2672 };
    expect(server.state.heartbeats).toMatchObject([heartbeat, heartbeat]);
  });

  it('stops in the background', async () => {
    const app = await renderHome();

    await setForeground(app, false);
    await advanceTime(120_000);

    expect(app.server.state.heartbeats).toEqual([]);
  });

  it('is not queued offline', async () => {
    const app = await renderHome();

    act(() => goOffline(app));
    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: 'Synced' })).toBeVisible();
  });
});

describe('routes', () => {
  it("opens directions to the property's coordinates", async () => {
    const { dependencies } = await renderBeforeShift();

    await pressRouteButton('Navigate');

    expect(dependencies.mapDirections.openedUrls).toEqual([
      'https://maps.apple.com/?daddr=30.267200,-97.743100&dirflg=d',
    ]);
  });

  it('says when none is assigned', async () => {
    await renderApp();

    expect(await screen.findByText('No routes assigned.')).toBeVisible();
  });

  it('shows the reason of a cancelled route instead of Clock In', async () => {
    await renderHome({
      assignment: buildAssignment({
        cancelledAt: '2027-01-08T01:00:00.000Z',
        cancelReason: 'Ice on the stairs',
      }),
    });

    expect(screen.getByText(/Ice on the stairs/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Clock In' })).toBeNull();
  });

  it('keeps the open shift of a reassigned route reachable', async () => {
    await renderHome({
      assignment: buildAssignmentWithOpenShift({
        revokedAt: '2027-01-08T02:30:00.000Z',
      }),
    });

    expect(screen.getByText('This route was reassigned')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
  });

  it('shows a return visit with its note', async () => {
    const app = await renderHome();

    await publishUnitChange(app, '102', { returnVisit: RETURN_VISIT });

    expect(screen.getByText('Return to 102 · Building 1')).toBeVisible();
    expect(screen.getByText(RETURN_VISIT.note)).toBeVisible();
  });
});
