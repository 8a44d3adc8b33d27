import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildShift } from '../../../test/factories';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  pressRouteButton,
  renderCapture,
  renderHome,
  takePhoto,
} from '../../../test/renderRoute';
import { goOffline } from '../../../test/testPorter';
import type { RecentShift } from '../../services/shiftQueries';

async function openAccountTab(): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name: 'Account' }));
  await advanceTime(100);
}

function buildRecentShift(
  serviceDate: string,
  clockOutTime: string | null,
): RecentShift {
  const shift = buildShift({
    serviceDate,
    status: clockOutTime ? 'closed' : 'auto_closed',
    clockInAt: `${serviceDate}T20:00:00.000Z`,
    clockOutAt: clockOutTime && `${serviceDate}T${clockOutTime}:00.000Z`,
  });
  return { ...shift, propertyName: 'Alder Creek', timezone: 'UTC' };
}

it('switches the app to Spanish', async () => {
  await renderApp();
  await openAccountTab();

  await pressRouteButton(/Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Español' }));
  await advanceTime(500);

  expect(screen.getByRole('heading', { name: 'Cuenta' })).toBeVisible();
});

it('totals the hours of each week, without a shift that lacks a clock-out', async () => {
  const items = [
    buildRecentShift('2027-01-06', '22:10'),
    buildRecentShift('2027-01-05', null),
    buildRecentShift('2027-01-03', '21:05'),
    buildRecentShift('2027-01-02', '21:30'),
    buildRecentShift('2026-12-27', '20:50'),
    buildRecentShift('2026-12-26', '23:00'),
  ];
  await renderApp({
    setUp: ({ server }) =>
      server.setRoute('get', '/me/shifts', () => ({ items, nextCursor: null })),
  });
  await openAccountTab();

  await pressRouteButton(/My shifts/);

  expect(screen.getByText('3 h 15 min')).toBeVisible();
  expect(screen.getByText('2 h 20 min')).toBeVisible();
});

it('shows the introduction again', async () => {
  await renderApp();
  await openAccountTab();

  await pressRouteButton(/How to work a route/);

  expect(screen.getByText('One tap a door')).toBeVisible();
});

it("omits a porter's rows for a manager", async () => {
  await renderApp({ role: 'manager' });

  await openAccountTab();

  expect(screen.getByText('Change password')).toBeVisible();
  expect(screen.queryByText('My shifts')).toBeNull();
});

it('signs out after a confirmation', async () => {
  await renderApp();
  await openAccountTab();

  await pressRouteButton('Sign out');
  await pressRouteButton('Yes, sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

it('warns about unsent work before signing out', async () => {
  const app = await renderCapture();
  act(() => goOffline(app));
  await takePhoto('101');
  await pressRouteButton('Close camera');
  await pressRouteButton('Back');
  await openAccountTab();

  await pressRouteButton('Sign out');

  expect(screen.getByText("1 record hasn't been sent")).toBeVisible();
});

it('warns about an open shift before signing out', async () => {
  await renderHome();
  await openAccountTab();

  await pressRouteButton('Sign out');

  expect(screen.getByText("You're still clocked in")).toBeVisible();
});
