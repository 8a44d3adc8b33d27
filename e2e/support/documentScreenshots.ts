import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { pdfToPng } from 'pdf-to-png-converter';

import { DEV_TOOLS_URL } from './environment';
import { waitForMail } from './mail';
import type { Phone } from './phone';
import { PORTAL_VIEWPORTS } from './portal';
import { getScreenshotPath } from './screenshots';

const MAX_PAGE_HEIGHT = 2600;
const IMAGE_LOAD_DELAY_MS = 600;
const PDF_SCALE = 1.5;
const MAIL_VIEWPORTS = {
  desktop: { width: 720, height: 480 },
  phone: PORTAL_VIEWPORTS.phone,
};

/** Saves a web page as `name`.desktop.png and `name`.phone.png, and leaves it at desktop size. */
export async function capturePage(
  page: Page,
  name: string,
  viewports = PORTAL_VIEWPORTS,
): Promise<void> {
  await page.waitForLoadState();
  const hasPopover = await page.locator(':popover-open').isVisible();
  for (const [variant, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    if (!hasPopover) {
      // Unlike `fullPage`, a tall viewport keeps the tab bar at the bottom.
      const pageHeight = await page.evaluate(
        () => document.documentElement.scrollHeight,
      );
      await page.setViewportSize({
        ...viewport,
        height: Math.min(pageHeight, MAX_PAGE_HEIGHT),
      });
    }
    await page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
    await page.screenshot({ path: getScreenshotPath(`${name}.${variant}`) });
  }
  await page.setViewportSize(viewports.desktop);
}

/** Waits for a mail, opens its HTML part in `page` and saves it under emails/. */
export async function captureMail(
  page: Page,
  name: string,
  { to, subject }: { to: string; subject: RegExp },
): Promise<void> {
  const { htmlPath } = await waitForMail(to, subject);
  await page.goto(DEV_TOOLS_URL + htmlPath);
  await capturePage(page, `emails/${name}`, MAIL_VIEWPORTS);
}

/** Saves each page of `pdf` as pdf/`name`-<page number>.png. */
export async function capturePdf(
  pdf: ArrayBuffer,
  name: string,
): Promise<void> {
  const pages = await pdfToPng(pdf, { viewportScale: PDF_SCALE });
  for (const { pageNumber, content } of pages) {
    const filePath = getScreenshotPath(`pdf/${name}-${pageNumber}`);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

/** Waits for the first file that the phone passes to the share sheet and returns its content. */
export async function readSharedFile({ page }: Phone): Promise<ArrayBuffer> {
  const uri = await page.waitForFunction(
    () => window.phone.getOutput().sharedFiles[0]?.uri ?? '',
  );
  const bytes = await uri.evaluate(async value => [
    ...new Uint8Array(await (await fetch(value)).arrayBuffer()),
  ]);
  return Uint8Array.from(bytes).buffer;
}
