import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';
import { REGULAR_VIEWPORT, type Phone } from './phone';

/** Longer than the app's transitions. */
const RENDER_DELAY_MS = 400;
const MAX_POLL_COUNT = 4;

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

/** Waits until requests stop starting and no skeleton shows. A loading state uses every poll. */
async function waitForContent(phone: Phone): Promise<void> {
  const skeletons = phone.page.locator('[role=progressbar][aria-busy]:visible');
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await phone.waitForRequests();
    const requestCount = phone.getRequestCount();
    await phone.page.waitForTimeout(RENDER_DELAY_MS);
    const hasSkeleton = (await skeletons.count()) > 0;
    if (!hasSkeleton && phone.getRequestCount() === requestCount) {
      return;
    }
  }
}

async function saveScreenshot(phone: Phone, name: string): Promise<void> {
  await waitForContent(phone);
  await phone.page.screenshot({ path: getScreenshotPath(name) });
}

/** Saves the screen as `name`.png in English, and as `name`.es.png in Spanish on a small phone. */
export async function captureScreen(phone: Phone, name: string): Promise<void> {
  await saveScreenshot(phone, name);
  await applyVariant(phone, SPANISH_VARIANT);
  await saveScreenshot(phone, `${name}.es`);
  await applyVariant(phone, ENGLISH_VARIANT);
}
