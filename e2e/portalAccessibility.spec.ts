import { expect, test } from './support';
import {
  getHorizontalOverflow,
  listAxeViolations,
} from './support/accessibility';
import { openSeededProperty, PORTAL_VIEWPORTS } from './support/portal';
import { PORTAL_STATE_SEQUENCES } from './support/portalStates';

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
