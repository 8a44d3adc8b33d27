import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { openSeededProperty, PORTAL_VIEWPORTS } from './support/portal';
import { PORTAL_STATE_SEQUENCES } from './support/portalStates';

const OPEN_POPOVER_SELECTOR = ':popover-open';

async function listAxeViolations(page: Page): Promise<string[]> {
  // axe takes an open popover for the background of the text that it covers.
  const hasPopover = await page.locator(OPEN_POPOVER_SELECTOR).isVisible();
  const { violations } = await new AxeBuilder({ page })
    .include(hasPopover ? OPEN_POPOVER_SELECTOR : 'html')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

function getHorizontalOverflow(page: Page): Promise<number> {
  return page
    .locator('html')
    .evaluate(html => html.scrollWidth - html.clientWidth);
}

test.use({ viewport: PORTAL_VIEWPORTS.desktop });

for (const [title, runSequence] of Object.entries(PORTAL_STATE_SEQUENCES)) {
  test(`portal: ${title} passes axe and fits both widths`, async ({ page }) => {
    await runSequence(page, async stateName => {
      await page.waitForLoadState();
      for (const viewport of [
        PORTAL_VIEWPORTS.phone,
        PORTAL_VIEWPORTS.desktop,
      ]) {
        await page.setViewportSize(viewport);
        const description = `${stateName} at ${viewport.width} px`;
        expect.soft(await listAxeViolations(page), description).toEqual([]);
        expect.soft(await getHorizontalOverflow(page), description).toBe(0);
      }
    });
  });
}

test('portal: the property switcher works by keyboard', async ({ page }) => {
  await openSeededProperty(page);
  await page.waitForLoadState();

  for (const key of ['Tab', 'Tab', 'Enter', 'Tab', 'Tab', 'Enter']) {
    await page.keyboard.press(key);
  }

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'The Marlowe',
  );
});
