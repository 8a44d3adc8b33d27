import { fireEvent, screen } from '@testing-library/react-native';

import { Refusal } from '../../../dev/server/routing';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function requestResetLink(handleRequest: () => undefined): Promise<void> {
  const { server } = await renderApp({ isSignedIn: false });
  server.setRoute('post', '/auth/forgot-password', handleRequest);
  fireEvent.changeText(screen.getByLabelText('Email'), 'luis@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send reset link');
}

it('requests a link for the email that was typed at sign-in', async () => {
  await requestResetLink(() => undefined);

  expect(
    await screen.findByText(/If luis@example.com has an account/),
  ).toBeOnTheScreen();
});

it('keeps the email when the request is throttled', async () => {
  await requestResetLink(() => {
    throw new Refusal(429, 'rate_limited', 'injected failure');
  });

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('luis@example.com');
});
