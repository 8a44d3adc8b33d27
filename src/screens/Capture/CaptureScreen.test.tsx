import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAssignmentWithOpenShift,
  buildBuildings,
} from '../../../test/factories';
import { advanceTime } from '../../../test/renderApp';
import {
  listStoredPickups,
  pressRouteButton,
  publishUnitChange,
  renderCapture,
  renderRouteRun,
  RETURN_VISIT,
  setForeground,
  takePhoto,
  TEAMMATE_RESULT,
} from '../../../test/renderRoute';
import { goOffline, goOnline } from '../../../test/testPorter';

const SHUTTER_NAME = /^Take photo of unit/;

function expectCurrentUnit(unitNumber: string): void {
  expect(
    screen.getByRole('heading', { name: `Unit ${unitNumber}` }),
  ).toBeVisible();
}

describe('continuous capture', () => {
  it('works a 40-unit route across buildings and clocks out in 42 taps', async () => {
    const app = await renderRouteRun({
      assignment: buildAssignmentWithOpenShift({
        buildings: buildBuildings([15, 15, 10]),
      }),
    });
    const unitTaps = Array.from({ length: 40 }, (_, index) =>
      index % 8 === 7 ? 'No bin out' : SHUTTER_NAME,
    );

    for (const name of ['Photo 101', ...unitTaps, 'Clock Out']) {
      await pressRouteButton(name);
    }

    const pickups = listStoredPickups(app);
    expect(new Set(pickups.map(pickup => pickup.unitNumber)).size).toBe(40);
    expect(
      pickups.filter(pickup => pickup.photographedUnit === pickup.unitNumber),
    ).toHaveLength(35);
    expect(
      screen.getByRole('heading', { name: 'Shift finished' }),
    ).toBeVisible();
  });

  it('records "Nothing at door" with one tap', async () => {
    const app = await renderCapture();

    await pressRouteButton('No bin out');

    expect(listStoredPickups(app)).toMatchObject([
      { unitNumber: '101', status: 'no_bin', reason: 'nothing_at_door' },
    ]);
    expectCurrentUnit('102');
  });

  it('counts three offline pickups in the badge until they are sent', async () => {
    const app = await renderCapture();
    act(() => goOffline(app));
    for (const unitNumber of ['101', '102', '103']) {
      await takePhoto(unitNumber);
    }
    await pressRouteButton('Close camera');
    expect(screen.getByRole('button', { name: '3 to send' })).toBeVisible();

    await act(() => goOnline(app));

    expect(await screen.findByRole('button', { name: 'Synced' })).toBeVisible();
    expect(listStoredPickups(app)).toHaveLength(3);
  });

  it('announces a new building on screen and by a second haptic', async () => {
    const { dependencies } = await renderRouteRun();
    await pressRouteButton(/^Unit 103/);

    await takePhoto('103');

    expect(screen.getByText('Next building')).toBeVisible();
    expect(dependencies.haptics.playedEffects).toEqual(['success', 'warning']);
  });

  it('names a passed-over unit when the porter leaves its building', async () => {
    await renderRouteRun();
    await pressRouteButton(/^Unit 102/);

    await takePhoto('102');
    await takePhoto('103');

    expect(screen.getByText('Still pending in Building 1: 101')).toBeVisible();
  });

  it('remembers the torch', async () => {
    const { dependencies } = await renderCapture();
    await pressRouteButton('Turn flashlight on');
    await pressRouteButton('Close camera');

    await pressRouteButton('Photo 101');
    await takePhoto('101');

    expect(dependencies.camera.captures).toMatchObject([{ isTorchOn: true }]);
  });

  it('returns to the interrupted unit after a retake', async () => {
    const app = await renderCapture();
    await takePhoto('101');
    await pressRouteButton('More');
    await pressRouteButton(/Come back later/);

    await pressRouteButton('101 collected, Change');
    await pressRouteButton('Retake photo');
    await takePhoto('101');

    expectCurrentUnit('103');
    expect(listStoredPickups(app)).toMatchObject([
      { unitNumber: '101', revision: 1 },
      { unitNumber: '101', revision: 2 },
    ]);
  });

  it('goes back to a unit whose result is cleared', async () => {
    await renderCapture();
    await takePhoto('101');

    await pressRouteButton('101 collected, Change');
    await pressRouteButton('Clear result');

    expectCurrentUnit('101');
  });

  it('needs a photo of an empty door on a return visit', async () => {
    const app = await renderCapture();
    await publishUnitChange(app, '101', { returnVisit: RETURN_VISIT });

    await pressRouteButton('No bin out');
    await takePhoto('101');

    expect(listStoredPickups(app)).toMatchObject([
      { status: 'no_bin', photographedUnit: '101' },
    ]);
  });

  it("ends the route after a skipped return visit to a teammate's unit", async () => {
    const app = await renderCapture({
      assignment: buildAssignmentWithOpenShift({
        buildings: buildBuildings([1]),
      }),
    });
    await publishUnitChange(app, '101', {
      ...TEAMMATE_RESULT,
      returnVisit: RETURN_VISIT,
    });

    for (const name of ['More', 'Skipped', 'Loose dog']) {
      await pressRouteButton(name);
    }

    expect(screen.getByText('Route complete')).toBeVisible();
  });

  it('reports a violation in six taps and returns to the same unit', async () => {
    const { server } = await renderCapture();

    for (const name of ['More', 'Report an issue', 'Add photo', 'Take photo']) {
      await pressRouteButton(name);
    }
    fireEvent.press(screen.getByRole('radio', { name: 'Leaking bag' }));
    await pressRouteButton('Send to manager');

    expect([...server.state.issues.values()]).toMatchObject([
      { type: 'violation', category: 'leaking' },
    ]);
    expectCurrentUnit('101');
  });
});

describe('each photo lands once on the unit that was on screen', () => {
  it.each([SHUTTER_NAME, 'No bin out'])(
    'when %s is double-tapped',
    async name => {
      const app = await renderCapture();
      const button = screen.getByRole('button', { name });

      fireEvent.press(button);
      fireEvent.press(button);
      await advanceTime(300);
      fireEvent.press(button);
      await advanceTime(1_000);

      expect(listStoredPickups(app)).toMatchObject([{ unitNumber: '101' }]);
      expectCurrentUnit('102');
    },
  );

  it('when one unit is cancelled and the next is photographed', async () => {
    const app = await renderCapture();
    await pressRouteButton('Close camera');

    await pressRouteButton(/^Unit 102/);
    await takePhoto('102');

    expect(listStoredPickups(app)).toMatchObject([
      { unitNumber: '102', photographedUnit: '102' },
    ]);
  });

  it('when the camera closes during a slow capture', async () => {
    const app = await renderCapture();
    const completeCapture = app.dependencies.camera.deferNextCapture();
    await takePhoto('101');
    await pressRouteButton('Close camera');
    await pressRouteButton(/^Unit 103/);

    completeCapture();
    await advanceTime(1_000);

    expect(listStoredPickups(app)).toMatchObject([
      { unitNumber: '101', photographedUnit: '101' },
    ]);
    expectCurrentUnit('103');
  });

  it('when a teammate finishes that unit meanwhile', async () => {
    const app = await renderCapture();
    await publishUnitChange(app, '101', TEAMMATE_RESULT);
    expect(screen.getByText('Dana R. already did this unit.')).toBeVisible();

    await pressRouteButton(SHUTTER_NAME);

    expect(listStoredPickups(app)).toMatchObject([
      { unitNumber: '101', photographedUnit: '101' },
    ]);
  });
});

describe('failures', () => {
  it('saves the photo without a position when the GPS times out', async () => {
    const app = await renderCapture();
    app.dependencies.location.setState({ errorCode: 'timeout' });
    app.dependencies.clock.advanceTime(60_000);

    await takePhoto('101');

    expect(listStoredPickups(app)).toMatchObject([
      { photographedUnit: '101', lat: null },
    ]);
  });

  it('leaves the unit pending and says why when the capture fails', async () => {
    const app = await renderCapture();
    app.dependencies.camera.failNextCapture(new Error('session interrupted'));

    await takePhoto('101');

    expect(screen.getByText(/couldn't take the photo/)).toBeVisible();
    expectCurrentUnit('101');
  });

  it.each([SHUTTER_NAME, 'No bin out'])(
    'leaves the unit pending and says why when %s meets full storage',
    async name => {
      const app = await renderCapture();
      app.dependencies.photoFiles.setStorageFull(true);

      await pressRouteButton(name);

      expect(screen.getByText(/storage is full/)).toBeVisible();
      expect(listStoredPickups(app)).toEqual([]);
      expectCurrentUnit('101');
    },
  );

  it('explains the camera permission before the system prompt', async () => {
    const { dependencies } = await renderCapture({
      setUp: phone =>
        phone.dependencies.permissions.setStatus('camera', 'undetermined'),
    });
    expect(dependencies.permissions.promptedNames).toEqual([]);

    await pressRouteButton('Allow camera');

    expect(screen.getByRole('button', { name: SHUTTER_NAME })).toBeEnabled();
  });

  it('offers no gallery and only the two exceptions with the camera denied', async () => {
    await renderCapture({
      setUp: ({ dependencies }) =>
        dependencies.permissions.setStatus('camera', 'blocked'),
    });

    const labels = screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel);

    expect(labels).toEqual([
      'Close camera',
      'Open settings',
      'No bin out',
      'Skipped',
    ]);
  });

  it.each([
    ['No bin out', 'Bin empty', 'bin_empty'],
    ['Skipped', 'No access', 'no_access'],
  ])(
    'requires a reason for %s with the camera denied',
    async (status, label, reason) => {
      const app = await renderCapture({
        setUp: ({ dependencies }) =>
          dependencies.permissions.setStatus('camera', 'denied'),
      });

      await pressRouteButton(status);
      await pressRouteButton(label);

      expect(listStoredPickups(app)).toMatchObject([
        { unitNumber: '101', reason },
      ]);
    },
  );
});

describe('releases the camera and the GPS', () => {
  it('in the background', async () => {
    const app = await renderCapture();
    const { camera, location } = app.dependencies;
    expect([camera.isActive(), location.getWatchCount()]).toEqual([true, 1]);

    await setForeground(app, false);

    expect([camera.isActive(), location.getWatchCount()]).toEqual([false, 0]);
  });

  it('below another screen', async () => {
    const { camera, location } = (await renderCapture()).dependencies;

    await pressRouteButton('More');
    await pressRouteButton('Report an issue');

    expect([camera.isActive(), location.getWatchCount()]).toEqual([false, 0]);
  });
});
