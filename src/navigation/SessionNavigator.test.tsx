import { act, screen, userEvent } from '@testing-library/react-native';

import { buildAssignment, buildLocationFix } from '../../test/factories';
import { advanceTime, renderApp, type TestApp } from '../../test/renderApp';
import { preferencesChanged } from '../redux/preferencesSlice';

const USERS_CHANGE = { topic: 'users', propertyId: null } as const;

it('opens signed in after an offline restart', async () => {
  const app = await renderApp();

  await app.restart(({ dependencies }) =>
    dependencies.connectivity.setOnline(false),
  );
  await advanceTime(5_000);

  expect(screen.getByRole('tab', { name: 'Tonight' })).toBeOnTheScreen();
});

it('switches to the tabs of a changed role', async () => {
  const { server, user } = await renderApp({ role: 'porter' });

  server.addUser({ ...user, role: 'admin' });
  server.publishChange(USERS_CHANGE);

  expect(await screen.findByRole('tab', { name: 'Live' })).toBeSelected();
});

it('keeps the chosen language across a restart', async () => {
  const app = await renderApp({ isSignedIn: false });
  act(() => {
    app.services.store.dispatch(preferencesChanged({ language: 'es' }));
  });

  await app.restart();

  expect(screen.getByText('Iniciar sesión')).toBeOnTheScreen();
});

it('keeps the event stream open only in the foreground', async () => {
  const { appState, eventStream } = (await renderApp()).dependencies;
  expect(eventStream.getConnectionCount()).toBe(1);

  await act(async () => appState.setForeground(false));

  expect(eventStream.getConnectionCount()).toBe(0);
});

describe('a deactivated porter with unsent work', () => {
  async function renderDeactivatedApp(): Promise<TestApp> {
    const assignment = buildAssignment();
    const app = await renderApp({
      setUp({ server, user }) {
        server.addAssignment(user.id, assignment);
        server.injectFault({ type: 'drop_request' }, { path: '/shifts' });
      },
    });
    await act(() =>
      app
        .getUserServices()
        .syncEngine.clockIn({ assignment, locationFix: buildLocationFix() }),
    );
    app.server.deactivateUser(app.user.id);
    app.server.publishChange(USERS_CHANGE);
    await screen.findByText('Your account was deactivated');
    return app;
  }

  it('sees the queue drain', async () => {
    const { server } = await renderDeactivatedApp();
    expect(screen.getByText('1 record left to send')).toBeOnTheScreen();

    server.clearFaults();
    await advanceTime(5_000);

    expect(await screen.findByText(/has been sent/)).toBeOnTheScreen();
    expect(server.state.shifts.size).toBe(1);
  });

  it('confirms before signing out', async () => {
    await renderDeactivatedApp();

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await userEvent.press(await screen.findByText('Sign out anyway'));

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
