import { test } from '../support';
import { capturePage } from '../support/documentScreenshots';
import { PORTAL_VIEWPORTS } from '../support/portal';
import { PORTAL_STATE_SEQUENCES } from '../support/portalStates';

test.use({ viewport: PORTAL_VIEWPORTS.desktop });

for (const [title, runSequence] of Object.entries(PORTAL_STATE_SEQUENCES)) {
  test(`portal: ${title}`, async ({ page }) => {
    await runSequence(page, stateName =>
      capturePage(page, `portal/${stateName}`),
    );
  });
}
