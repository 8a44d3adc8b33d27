import type { Phone } from './phone';

/** Presses each button in turn. Of several matches it takes the last, which is in the topmost sheet. */
export async function pressButton(
  { page }: Phone,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).last().click();
  }
}

export function chooseOption(
  { page }: Phone,
  name: string | RegExp,
): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab({ page }: Phone, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Waits for a system notification whose title starts with `titlePrefix`, and presses it. */
export async function pressNotification(
  { page }: Phone,
  titlePrefix: string,
): Promise<void> {
  const notification = await page.waitForFunction(
    prefix =>
      window.phone
        .getOutput()
        .notifications.find(({ title }) => title.startsWith(prefix)),
    titlePrefix,
  );
  await notification.evaluate(
    value =>
      value && window.phone.dependencies.notifications.pressNotification(value),
  );
}
