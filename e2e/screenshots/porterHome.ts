import { buildShift } from '../../test/factories';
import { captureScreen, test } from '../support';
import {
  addReturnVisit,
  findButton,
  loadRouteScenes,
  signInWithAssignments,
} from '../support/porterScenes';

const LOCATION_STATES = {
  'low-accuracy': { accuracyM: 140 },
  'location-request': { accuracyM: 6, locationPermission: 'undetermined' },
  'location-denied': { locationPermission: 'denied' },
  'location-blocked': { locationPermission: 'blocked' },
  'location-approximate': {
    locationPermission: 'granted',
    locationPrecision: 'approximate',
  },
  'location-off': {
    locationPrecision: 'precise',
    locationErrorCode: 'services_off',
  },
} as const;

test('porter home by location state', async ({ openPhone }) => {
  const { notStarted, distant } = await loadRouteScenes();
  const phone = await openPhone();
  await signInWithAssignments(phone, [notStarted, distant]);
  await captureScreen(phone, 'porterHome/routes');

  await phone.updateSettings({ textScale: 1.5 });
  await captureScreen(phone, 'porterHome/large-text');
  await phone.updateSettings({ textScale: 1 });

  await phone.updateSettings({ notificationsPermission: 'undetermined' });
  await captureScreen(phone, 'porterHome/notification-request');
  await findButton(phone, 'Turn on').click();

  for (const [name, settings] of Object.entries(LOCATION_STATES)) {
    await phone.updateSettings(settings);
    await captureScreen(phone, `porterHome/${name}`);
  }

  await phone.updateSettings({ locationErrorCode: null });
  await phone.page.evaluate(() =>
    window.phone.dependencies.location.setState({
      cachedFixTimestampMs: Date.now() - 600_000,
    }),
  );
  await captureScreen(phone, 'porterHome/stale-fix');

  await phone.updateSettings({ locationErrorCode: 'timeout', isOnline: false });
  await phone.restart();
  await phone.page.getByText("You're offline").waitFor();
  await captureScreen(phone, 'porterHome/offline-locating');
});

test('porter home by route state', async ({ openPhone }) => {
  const { notStarted, distant, buildOpenRoute } = await loadRouteScenes();
  const changedAt = '2027-01-08T02:30:00.000Z';
  const closedShift = buildShift({ status: 'closed', clockOutAt: changedAt });
  const neighbor = {
    ...distant,
    property: {
      ...notStarted.property,
      id: distant.property.id,
      name: 'The Reserve at Cañada Ridge Apartment Homes',
      accessNotes: 'Fob in the lockbox by the leasing office, code 0918',
    },
  };
  const scenes = {
    empty: [],
    finished: [
      { ...buildOpenRoute(240), openShift: null, shifts: [closedShift] },
      { ...distant, cancelledAt: changedAt, cancelReason: 'Ice on the stairs' },
    ],
    'last-night': [
      {
        ...buildOpenRoute(92),
        serviceDate: '2027-01-06',
        windowStartAt: '2027-01-07T02:00:00.000Z',
        windowEndAt: '2027-01-07T05:00:00.000Z',
        revokedAt: changedAt,
      },
      distant,
    ],
    'long-names': [neighbor],
    'open-shift': [
      {
        ...addReturnVisit(buildOpenRoute(92), 11),
        teammateNames: ['Nia Brooks'],
      },
      distant,
    ],
  };
  for (const [name, assignments] of Object.entries(scenes)) {
    const phone = await openPhone();
    await signInWithAssignments(phone, assignments);
    await captureScreen(phone, `porterHome/${name}`);
    await phone.page.close();
  }

  const phone = await openPhone();
  await signInWithAssignments(phone, [buildOpenRoute(92), neighbor]);
  await findButton(phone, 'Clock In').click();
  await captureScreen(phone, 'porterHome/second-shift');
});

test('porter home long before the window', async ({ openPhone }) => {
  const phone = await openPhone();
  await signInWithAssignments(phone, [
    {
      ...(await loadRouteScenes()).notStarted,
      serviceDate: '2027-01-08',
      windowStartAt: '2027-01-09T02:00:00.000Z',
      windowEndAt: '2027-01-09T05:00:00.000Z',
    },
  ]);
  await captureScreen(phone, 'porterHome/upcoming');
  await findButton(phone, 'Clock In').click();
  await captureScreen(phone, 'porterHome/early-clock-in');
});

test('porter home before its data', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.failRoute('/assignments');
  const restoreRoute = await phone.holdRoute('/assignments');
  await phone.signIn('porter');
  await captureScreen(phone, 'porterHome/loading');
  await restoreRoute();
  await findButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'porterHome/error');
});
