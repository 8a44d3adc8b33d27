import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Longer than a sheet takes to close. */
const TRANSITION_DURATION_MS = 400;

/** Waits for the control, presses it, and lets the resulting transition finish. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(TRANSITION_DURATION_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
