import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/renderApp';
import {
  listRenderedRows,
  listStoredPickups,
  moveFromSite,
  pressRouteButton,
  publishUnitChange,
  renderRouteRun,
  takePhoto,
  TEAMMATE_RESULT,
} from '../../../test/renderRoute';
import { goOffline, goOnline } from '../../../test/testPorter';

const getRow = (unitNumber: string) =>
  screen.getByRole('button', { name: new RegExp(`^Unit ${unitNumber},`) });

function listUnitNumbers(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Unit \d/ })
    .map(row => row.props.accessibilityLabel.match(/\d+/)[0]);
}

async function openSkipReasons(unitNumber: string): Promise<void> {
  fireEvent(getRow(unitNumber), 'longPress');
  await pressRouteButton('Skipped');
}

async function skipUnit(unitNumber: string): Promise<void> {
  await openSkipReasons(unitNumber);
  await pressRouteButton('Loose dog');
}

describe('results', () => {
  it('marks a photographed unit collected, with photo, time and GPS', async () => {
    const app = await renderRouteRun();
    await pressRouteButton(/^Unit 101/);
    const capturedAt = new Date().toISOString();

    await takePhoto('101');
    await pressRouteButton('Close camera');

    expect(getRow('101')).toHaveAccessibleName('Unit 101, Collected, 8:42 PM');
    expect(listStoredPickups(app)).toMatchObject([
      {
        unitNumber: '101',
        photographedUnit: '101',
        status: 'collected',
        capturedAt,
        lat: 30.2672,
        lng: -97.7431,
      },
    ]);
  });

  it('skips a unit with a preset reason after a long press', async () => {
    const app = await renderRouteRun();

    await skipUnit('102');

    expect(getRow('102')).toHaveAccessibleName('Unit 102, Skipped, Loose dog');
    expect(listStoredPickups(app)).toMatchObject([
      { unitNumber: '102', status: 'skipped', reason: 'loose_dog' },
    ]);
  });

  it('refuses a blank reason', async () => {
    const app = await renderRouteRun();
    await openSkipReasons('101');

    fireEvent.changeText(screen.getByLabelText('Another reason'), '  ');
    await pressRouteButton('Save');

    expect(
      screen.getByText('Choose a reason above or type one.'),
    ).toBeVisible();
    expect(listStoredPickups(app)).toEqual([]);
  });

  it('records a typed reason', async () => {
    const app = await renderRouteRun();
    await openSkipReasons('101');

    fireEvent.changeText(screen.getByLabelText('Another reason'), 'Wet paint');
    await pressRouteButton('Save');

    expect(listStoredPickups(app)).toMatchObject([{ reason: 'Wet paint' }]);
  });

  it('attaches a photo to an exception', async () => {
    const app = await renderRouteRun();
    await openSkipReasons('102');

    fireEvent.press(screen.getByRole('switch', { name: 'Add a photo' }));
    await pressRouteButton('Too heavy');
    await takePhoto('102');

    expect(listStoredPickups(app)).toMatchObject([
      { status: 'skipped', reason: 'too_heavy', photographedUnit: '102' },
    ]);
  });

  it('offers the swipes as screen-reader actions', async () => {
    await renderRouteRun();

    fireEvent(getRow('103'), 'accessibilityAction', {
      nativeEvent: { actionName: 'no_bin' },
    });
    await pressRouteButton('Unit vacant');

    expect(getRow('103')).toHaveAccessibleName(
      'Unit 103, No bin out, Unit vacant',
    );
  });

  it('clears a result from the detail sheet', async () => {
    await renderRouteRun();
    await skipUnit('102');

    await pressRouteButton(/^Unit 102/);
    await pressRouteButton('Clear result');

    expect(getRow('102')).toHaveAccessibleName('Unit 102, Pending');
  });

  it("shows a teammate's pickup live, without an action that cannot change it", async () => {
    const app = await renderRouteRun();
    await publishUnitChange(app, '101', TEAMMATE_RESULT);

    await pressRouteButton('Unit 101, Collected, 8:40 PM · Dana R.');

    expect(screen.getByText('Dana Reyes')).toBeVisible();
    expect(
      screen.queryByRole('button', {
        name: /^(Clear result|Skipped|Retake photo)$/,
      }),
    ).toBeNull();
  });
});

describe('list', () => {
  async function toggleOption(name: RegExp): Promise<void> {
    await pressRouteButton('List options');
    fireEvent.press(screen.getByRole('switch', { name }));
    await pressRouteButton('Close');
  }

  it('hides finished units with the pending-only filter', async () => {
    await renderRouteRun();
    await skipUnit('102');

    await toggleOption(/Pending only/);

    expect(listUnitNumbers().sort()).toEqual(['101', '103', '201', '202']);
  });

  it('reverses the walking order', async () => {
    await renderRouteRun();

    await toggleOption(/Reverse walking order/);

    expect(listUnitNumbers()).toEqual(['202', '201', '103', '102', '101']);
    expect(screen.getByRole('button', { name: 'Photo 202' })).toBeVisible();
  });

  it('finds units by number', async () => {
    await renderRouteRun();
    await pressRouteButton('Find a unit');

    fireEvent.changeText(screen.getByLabelText('Unit number'), '02');
    await advanceTime(500);

    expect(listUnitNumbers()).toEqual(['102', '202']);
  });

  it('re-renders only the rows that a result changes', async () => {
    await renderRouteRun();

    const renderedRows = await listRenderedRows(() => skipUnit('101'));

    expect(renderedRows).toEqual([
      'Unit 101, Skipped, Loose dog',
      'Unit 102, Next',
    ]);
  });

  it('advances the timer without re-rendering a row', async () => {
    await renderRouteRun();

    const renderedRows = await listRenderedRows(() => advanceTime(120_000));

    expect(screen.getByText('On the clock 0:43')).toBeVisible();
    expect(renderedRows).toEqual([]);
  });

  it('keeps the screen on until the porter leaves the route', async () => {
    const { keepAwake } = (await renderRouteRun()).dependencies;
    await pressRouteButton('Photo 101');
    expect(keepAwake.isScreenKeptOn()).toBe(true);

    await pressRouteButton('Close camera');
    await pressRouteButton('Back');

    expect(keepAwake.isScreenKeptOn()).toBe(false);
  });

  it('introduces the gestures only on the first route', async () => {
    await renderRouteRun({ preferences: { hasSeenIntroduction: false } });

    for (const name of ['Continue', 'Continue', 'Got it', 'Back', 'Resume']) {
      await pressRouteButton(name);
    }

    expect(screen.queryByText('One tap a door')).toBeNull();
  });
});

describe('clock-out', () => {
  it('asks for confirmation while units are pending', async () => {
    const { server } = await renderRouteRun();

    await pressRouteButton('Clock Out');

    expect(screen.getByText('5 units are still pending')).toBeVisible();
    expect([...server.state.shifts.values()]).toMatchObject([
      { status: 'open' },
    ]);
  });

  it('warns outside the geofence', async () => {
    await renderRouteRun({ setUp: phone => moveFromSite(phone, 400) });

    await pressRouteButton('Clock Out');

    expect(screen.getByText("You're 400 m outside site")).toBeVisible();
  });

  it('stays available while denied location blocks the route', async () => {
    const { server } = await renderRouteRun({
      setUp: ({ dependencies }) =>
        dependencies.permissions.setStatus('location', 'blocked'),
    });
    expect(listUnitNumbers()).toEqual([]);
    expect(screen.queryByRole('button', { name: /^Photo/ })).toBeNull();

    await pressRouteButton('Clock Out');
    await pressRouteButton('Clock out anyway');

    expect([...server.state.shifts.values()]).toMatchObject([
      { status: 'closed', clockOutLat: null },
    ]);
  });

  it('shows the counts and the duration in the summary', async () => {
    await renderRouteRun();
    await skipUnit('101');

    await pressRouteButton('Clock Out');
    await pressRouteButton('Clock out anyway');

    expect(screen.getByText('1 / 5 done')).toBeVisible();
    expect(screen.getByText('41 min')).toBeVisible();
  });

  it('shows in the summary whether everything has been sent', async () => {
    const app = await renderRouteRun();
    act(() => goOffline(app));
    await skipUnit('101');
    await pressRouteButton('Clock Out');
    await pressRouteButton('Clock out anyway');
    expect(screen.getByText('2 records still to send')).toBeVisible();

    await act(() => goOnline(app));

    expect(await screen.findByText('Everything has been sent')).toBeVisible();
  });
});
