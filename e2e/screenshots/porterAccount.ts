import { captureScreen, openTab, test } from '../support';
import {
  findButton,
  loadRouteScenes,
  signInWithAssignments,
} from '../support/porterScenes';

test("a porter's account", async ({ openPhone }) => {
  const phone = await openPhone();
  await signInWithAssignments(phone, [(await loadRouteScenes()).notStarted]);
  await openTab(phone, 'Account');
  await captureScreen(phone, 'account/porter');
  await phone.updateSettings({ textScale: 1.5 });
  await captureScreen(phone, 'account/large-text');
  await phone.updateSettings({ textScale: 1 });

  await findButton(phone, /^Language/).click();
  await captureScreen(phone, 'account/language');
  await findButton(phone, 'Close').click();

  await findButton(phone, /^My shifts/).click();
  await captureScreen(phone, 'account/shifts');
  await findButton(phone, 'Back').click();

  await phone.updateSettings({ isOnline: false });
  await openTab(phone, 'Tonight');
  await findButton(phone, 'Clock In').click();
  await findButton(phone, 'Back').click();
  await openTab(phone, 'Account');
  await findButton(phone, 'Sign out').click();
  await captureScreen(phone, 'account/sign-out');
});

test("a new porter's shifts", async ({ openPhone }) => {
  const phone = await openPhone('porter');
  await phone.failRoute('/me/shifts');
  const releaseRoute = await phone.holdRoute('/me/shifts');
  await openTab(phone, 'Account');
  await findButton(phone, /^My shifts/).click();
  await captureScreen(phone, 'account/shifts-loading');

  await releaseRoute();
  await findButton(phone, 'Retry').waitFor();
  await captureScreen(phone, 'account/shifts-error');

  await phone.stubRoute('/me/shifts', { items: [], nextCursor: null });
  await findButton(phone, 'Back').click();
  await findButton(phone, /^My shifts/).click();
  await captureScreen(phone, 'account/shifts-empty');
});

test("a manager's account", async ({ openPhone }) => {
  const phone = await openPhone('manager');
  await openTab(phone, 'Account');
  await captureScreen(phone, 'account/manager');
});
