import { captureScreen, openTab, pressButton, test } from '../support';
import { REGULAR_VIEWPORT, startPhone } from '../support/phone';

test.use({ viewport: REGULAR_VIEWPORT });

// `openPhone` fails a test on the console error that React logs for a render error.
test('error boundary', async ({ page }) => {
  const phone = await startPhone(page);
  await phone.signIn('porter');
  await page.route('**/api/me/shifts*', route =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await openTab(phone, 'Account');
  await pressButton(phone, /^My shifts/);
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(phone, 'errors/boundary');
});
