import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';
import { REGULAR_VIEWPORT, type Phone } from './phone';

/** Longer than the app's transitions. */
const RENDER_DELAY_MS = 400;
const MAX_REQUEST_ROUND_COUNT = 4;

const ENGLISH_VARIANT = { languageTag: 'en-US', viewport: REGULAR_VIEWPORT };
const SPANISH_VARIANT = {
  languageTag: 'es-US',
  viewport: { width: 360, height: 640 },
};

/** `name` has the form "<area>/<state>". */
export function getScreenshotPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`);
}

async function applyVariant(
  phone: Phone,
  { languageTag, viewport }: typeof ENGLISH_VARIANT,
): Promise<void> {
  await phone.page.setViewportSize(viewport);
  await phone.updateSettings({ languageTag });
}

async function saveScreenshot(phone: Phone, name: string): Promise<void> {
  // A response can start further requests, such as those of a list's photos.
  for (let round = 0; round < MAX_REQUEST_ROUND_COUNT; round++) {
    await phone.waitForRequests();
    const requestCount = phone.getRequestCount();
    await phone.page.waitForTimeout(RENDER_DELAY_MS);
    if (phone.getRequestCount() === requestCount) {
      break;
    }
  }
  await phone.page.screenshot({ path: getScreenshotPath(name) });
}

/** Saves the screen as `name`.png in English, and as `name`.es.png in Spanish on a small phone. */
export async function captureScreen(phone: Phone, name: string): Promise<void> {
  await saveScreenshot(phone, name);
  await applyVariant(phone, SPANISH_VARIANT);
  await saveScreenshot(phone, `${name}.es`);
  await applyVariant(phone, ENGLISH_VARIANT);
}
