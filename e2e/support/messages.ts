import type { Phone } from './phone';

export async function openThread(
  { page }: Phone,
  propertyName: string,
): Promise<void> {
  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: propertyName }).click();
}

export async function sendText({ page }: Phone, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
