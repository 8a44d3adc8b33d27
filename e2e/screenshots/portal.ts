import { getScreenshotPath, test } from '../support';
import { PORTAL_VIEWPORTS } from '../support/portal';
import { PORTAL_STATE_SEQUENCES } from '../support/portalStates';

const MAX_SCREENSHOT_HEIGHT = 2600;
const IMAGE_LOAD_DELAY_MS = 600;

test.use({ viewport: PORTAL_VIEWPORTS.desktop });

for (const [title, runSequence] of Object.entries(PORTAL_STATE_SEQUENCES)) {
  test(`portal: ${title}`, async ({ page }) => {
    await runSequence(page, async stateName => {
      await page.waitForLoadState();
      const hasPopover = await page.locator(':popover-open').isVisible();
      for (const [variant, viewport] of Object.entries(PORTAL_VIEWPORTS)) {
        await page.setViewportSize(viewport);
        if (!hasPopover) {
          // Unlike `fullPage`, a tall viewport keeps the tab bar at the bottom.
          const pageHeight = await page.evaluate(
            () => document.documentElement.scrollHeight,
          );
          await page.setViewportSize({
            ...viewport,
            height: Math.min(pageHeight, MAX_SCREENSHOT_HEIGHT),
          });
        }
        await page.waitForTimeout(IMAGE_LOAD_DELAY_MS);
        await page.screenshot({
          path: getScreenshotPath(`portal/${stateName}.${variant}`),
        });
      }
      await page.setViewportSize(PORTAL_VIEWPORTS.desktop);
    });
  });
}
