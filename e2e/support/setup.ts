import type { Page } from '@playwright/test';

import type { Phone } from './phone';

const LOGO_SVG = `<svg width="256" height="256" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="14" fill="#0F5132"/>
  <circle cx="45" cy="18" r="6" fill="#FACC15"/>
  <path d="M8 46 24 18l10 17 5-8 17 19z" fill="#34D27B"/>
  <path d="M12 53h40" stroke="#5AC8FA" stroke-width="4" stroke-linecap="round"/>
</svg>`;

export async function openSetupRow(
  { page }: Phone,
  title: string,
): Promise<void> {
  await page.getByRole('tab', { name: 'Setup' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Returns a logo as PNG. */
export async function drawSampleLogo(page: Page): Promise<Buffer> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(LOGO_SVG);
  const buffer = await drawingPage
    .locator('svg')
    .screenshot({ omitBackground: true });
  await drawingPage.close();
  return buffer;
}

/** Picks a logo on the Branding screen. */
export async function pickSampleLogo({ page }: Phone): Promise<void> {
  const buffer = await drawSampleLogo(page);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add your logo' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}
