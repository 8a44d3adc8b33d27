import { act, screen } from '@testing-library/react-native';

import type { Fault } from '../../../dev/server/faults';
import {
  buildAssignment,
  buildAssignmentWithOpenShift,
} from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { createPorterActions } from '../../../test/testPorter';

const REFUSAL: Fault = {
  type: 'refuse',
  status: 404,
  code: 'not_found',
  message: 'record 7 does not exist',
};

async function openSyncScreen(assignment = buildAssignmentWithOpenShift()) {
  const app = await renderApp({
    setUp: ({ server, user }) => server.addAssignment(user.id, assignment),
  });
  await pressButton('Synced');
  return { ...app, ...createPorterActions(app, assignment) };
}

async function openWithRefusedPickup() {
  const app = await openSyncScreen();
  app.server.injectFault(REFUSAL, { path: '/pickups', count: 1 });
  await act(() => app.recordPickup('101'));
  await screen.findByText('Not accepted');
  return app;
}

describe('waiting records', () => {
  it('says so when everything is sent', async () => {
    await openSyncScreen();

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  it('shows why a pickup waits and counts down to the next try', async () => {
    const app = await openSyncScreen();
    app.server.injectFault({ type: 'drop_request' });

    await act(() => app.recordPickup('101'));
    await advanceTime(2_000);

    expect(screen.getByText('Unit 101')).toBeOnTheScreen();
    expect(screen.getByText(/^No signal/)).toBeOnTheScreen();
    expect(screen.getByText('Next try in 0:03')).toBeOnTheScreen();
  });

  it('marks the record that is being sent', async () => {
    const app = await openSyncScreen();
    app.server.injectFault({ type: 'hang' }, { path: '/media' });

    await act(() => app.recordPickup('101'));
    await act(() => app.recordPickup('102'));

    expect(screen.getByText('Sending')).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it('sends before the next try on Send now', async () => {
    const app = await openSyncScreen();
    app.server.injectFault(
      { type: 'drop_request' },
      { path: '/media', count: 1 },
    );
    await act(() => app.recordPickup('101'));

    await pressButton('Send now');

    expect(app.server.state.pickups.size).toBe(1);
  });
});

describe('refused records', () => {
  it("explains a refusal, with the server's message", async () => {
    await openWithRefusedPickup();

    expect(
      screen.getByText(/can't find its route or property/),
    ).toBeOnTheScreen();
    expect(screen.getByText('record 7 does not exist')).toBeOnTheScreen();
  });

  it.each(['Retry', 'Retry all'])('sends it on %s', async buttonName => {
    const app = await openWithRefusedPickup();

    await pressButton(buttonName);

    expect(app.server.state.pickups.size).toBe(1);
  });

  it.each([
    ['Keep it', 1],
    ['Discard record', 0],
  ])(
    'asks before discarding, and "%s" leaves %i',
    async (answer, expectedCount) => {
      const app = await openWithRefusedPickup();

      await pressButton('Discard');
      await pressButton(answer);

      expect(app.getStatus().unsentCount).toBe(expectedCount);
    },
  );

  it('says what a discarded clock-in takes with it', async () => {
    const app = await openSyncScreen(buildAssignment());
    app.server.injectFault(REFUSAL, { path: '/shifts' });
    await act(async () => {
      await app.clockIn();
      await app.recordPickup('101');
      await app.recordPickup('102');
      await app.clockOut();
    });

    await pressButton('Discard');

    expect(
      screen.getByText(
        '2 pickups will be deleted too. The clock-out will be deleted too.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the badge', () => {
  it.each<[string, Fault]>([
    ['1 to send', { type: 'drop_request' }],
    ['1 not sent', REFUSAL],
  ])('shows "%s"', async (label, fault) => {
    const app = await openSyncScreen();
    await pressButton('Back');
    app.server.injectFault(fault, { path: '/pickups' });

    await act(() => app.recordPickup('101'));

    expect(
      await screen.findByRole('button', { name: label }),
    ).toBeOnTheScreen();
  });

  it('reports an unreadable item', async () => {
    await renderApp({
      setUp: ({ dependencies, user }) =>
        dependencies.storage.setItem(`queue:${user.id}:1`, '{'),
    });

    await pressButton('1 unreadable');

    expect(screen.getByText("1 saved record can't be read")).toBeOnTheScreen();
  });
});
