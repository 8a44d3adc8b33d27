import { buildShift } from '../../test/factories';
import { captureScreen, test } from '../support';
import {
  addReturnVisit,
  findButton,
  loadRouteScenes,
  resumeOffline,
} from '../support/porterScenes';

test('route run', async ({ openPhone }) => {
  const { buildOpenRoute } = await loadRouteScenes();
  const phone = await openPhone(undefined, {
    preferences: { hasSeenIntroduction: false },
  });
  const { page } = phone;
  await resumeOffline(phone, addReturnVisit(buildOpenRoute(92), 94));
  for (const [index, action] of ['Continue', 'Continue', 'Got it'].entries()) {
    await captureScreen(phone, `routeRun/introduction-${index + 1}`);
    await findButton(phone, action).click();
  }
  await captureScreen(phone, 'routeRun/list');

  await findButton(phone, /^Unit \d+, Next/).click({ delay: 700 });
  await captureScreen(phone, 'routeRun/unit-actions');
  await findButton(phone, 'Skipped').click();
  await findButton(phone, 'Save').click();
  await captureScreen(phone, 'routeRun/reason');
  await findButton(phone, 'Loose dog').click();

  await findButton(phone, /^Unit 303/).click();
  await captureScreen(phone, 'routeRun/unit-details');
  await findButton(phone, 'Close').click();

  await phone.updateSettings({ textScale: 1.5 });
  await captureScreen(phone, 'routeRun/large-text');
  await phone.updateSettings({ textScale: 1 });

  await findButton(phone, 'Find a unit').click();
  await page.getByRole('textbox').fill('204');
  await captureScreen(phone, 'routeRun/search');
  await page.getByRole('textbox').fill('999');
  await captureScreen(phone, 'routeRun/search-empty');
  await findButton(phone, 'Close search').click();

  await page.getByRole('radio', { name: /^Building 6/ }).click();
  await captureScreen(phone, 'routeRun/jump');

  await findButton(phone, 'List options').click();
  await page.getByRole('switch', { name: 'Pending only' }).click();
  await captureScreen(phone, 'routeRun/options');
  await findButton(phone, 'Close').click();

  await phone.updateSettings({ locationErrorCode: 'services_off' });
  await captureScreen(phone, 'routeRun/location-off');
  await phone.updateSettings({ locationPermission: 'blocked' });
  await captureScreen(phone, 'routeRun/location-blocked');
});

test('early clock-out', async ({ openPhone }) => {
  const { buildOpenRoute, distant } = await loadRouteScenes();
  const { lat, lng } = distant.property;
  const phone = await openPhone(undefined, {
    settings: { coordinates: { lat, lng } },
  });
  await resumeOffline(phone, {
    ...buildOpenRoute(92),
    revokedAt: '2027-01-08T02:30:00.000Z',
  });
  await captureScreen(phone, 'routeRun/reassigned');
  await findButton(phone, 'Clock Out').click();
  await captureScreen(phone, 'routeRun/clock-out');
  await findButton(phone, 'Clock out anyway').click();
  await captureScreen(phone, 'routeRun/summary-unsent');

  // The server refuses the clock-out, because the stubbed shift does not exist.
  await phone.updateSettings({ isOnline: true });
  await phone.page.getByText("couldn't be sent").waitFor();
  await captureScreen(phone, 'routeRun/summary-failed');
});

test('finished route', async ({ openPhone }) => {
  const assignment = (await loadRouteScenes()).buildOpenRoute(240);
  const phone = await openPhone();
  await resumeOffline(phone, assignment);
  await captureScreen(phone, 'routeRun/complete');

  await phone.page.route('**/clock-out', route =>
    route.fulfill({
      json: buildShift({ ...assignment.openShift, status: 'closed' }),
    }),
  );
  await phone.updateSettings({ isOnline: true });
  await findButton(phone, 'Clock Out').click();
  await phone.page.getByText('Everything has been sent').waitFor();
  await captureScreen(phone, 'routeRun/summary');
  await phone.updateSettings({ textScale: 1.5 });
  await captureScreen(phone, 'routeRun/summary-large-text');
});

test('shift closed elsewhere', async ({ openPhone }) => {
  const phone = await openPhone();
  await resumeOffline(phone, (await loadRouteScenes()).buildOpenRoute(92));
  await phone.stubRoute('/assignments', { items: [], nextCursor: null });
  await phone.updateSettings({ isOnline: true });
  await phone.page.getByText('This shift has ended').waitFor();
  await captureScreen(phone, 'routeRun/ended');
});
