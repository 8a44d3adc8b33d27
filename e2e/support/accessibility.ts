import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const OPEN_POPOVER_SELECTOR = ':popover-open';
const EMPTY_SCRIPT = ';';

export async function listAxeViolations(page: Page): Promise<string[]> {
  // axe takes an open popover for the background of the text that it covers.
  const hasPopover = await page.locator(OPEN_POPOVER_SELECTOR).isVisible();
  // Each analysis evaluates `axeSource` twice, and the default has 1.3 MB.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? EMPTY_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .include(hasPopover ? OPEN_POPOVER_SELECTOR : 'html')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

export function getHorizontalOverflow(page: Page): Promise<number> {
  return page
    .locator('html')
    .evaluate(html => html.scrollWidth - html.clientWidth);
}
