import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { DEFAULT_PASSWORD } from '../../../dev/server/createInMemoryServer';
import { renderApp } from '../../../test/renderApp';
import { preferencesChanged } from '../../redux/preferencesSlice';

async function submitCredentials(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it.each([
  ['porter', 'Tonight'],
  ['admin', 'Live'],
  ['manager', 'Live'],
] as const)('takes the %s to the %s tab', async (role, tabName) => {
  const { user } = await renderApp({ role, isSignedIn: false });

  await submitCredentials(user.email, DEFAULT_PASSWORD);

  expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
});

it('accepts the space that a keyboard adds after the email', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await submitCredentials(`${user.email} `, DEFAULT_PASSWORD);

  expect(await screen.findByRole('tab', { name: 'Tonight' })).toBeOnTheScreen();
});

it('reports wrong credentials and keeps the email', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await submitCredentials(user.email, 'incorrect-password');

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
});

it('shows field errors without sending a request', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await submitCredentials('luis', '');

  expect(await screen.findByText(/Enter an email like/)).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

it('translates a field error when the language changes', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await submitCredentials('luis@example.com', '');
  await screen.findByText('This is required.');

  await act(async () =>
    services.store.dispatch(preferencesChanged({ language: 'es' })),
  );

  expect(await screen.findByText(/obligatorio/)).toBeOnTheScreen();
});

it('reports an unreachable server', async () => {
  const { user } = await renderApp({
    isSignedIn: false,
    setUp: ({ dependencies }) => dependencies.connectivity.setOnline(false),
  });

  await submitCredentials(user.email, DEFAULT_PASSWORD);

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
});

it('explains that the session ended', async () => {
  await renderApp({ setUp: ({ server }) => server.endSessions() });

  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
});

it("follows the phone's language", async () => {
  await renderApp({
    isSignedIn: false,
    setUp: ({ dependencies }) =>
      dependencies.deviceLocale.setLanguageTags(['fr-CA', 'es-MX', 'en-US']),
  });

  expect(screen.getByText('Iniciar sesión')).toBeOnTheScreen();
});
