import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button, because it may follow a request or the closing of a sheet. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
