import { captureScreen, test } from '../support';
import {
  findButton,
  loadRouteScenes,
  signInWithAssignments,
} from '../support/porterScenes';

test("a porter's account", async ({ openPhone }) => {
  const phone = await openPhone();
  await signInWithAssignments(phone, [(await loadRouteScenes()).notStarted]);
  const openTab = (name: string) =>
    phone.page.getByRole('tab', { name }).click();
  await openTab('Account');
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
  await openTab('Tonight');
  await findButton(phone, 'Clock In').click();
  await findButton(phone, 'Back').click();
  await openTab('Account');
  await findButton(phone, 'Sign out').click();
  await captureScreen(phone, 'account/sign-out');
});

test("a new porter's shifts", async ({ openPhone }) => {
  const phone = await openPhone('porter');
  await phone.stubRoute('/me/shifts', { items: [], nextCursor: null });
  await phone.page.getByRole('tab', { name: 'Account' }).click();
  await findButton(phone, /^My shifts/).click();
  await captureScreen(phone, 'account/shifts-empty');
});

test("a manager's account", async ({ openPhone }) => {
  const phone = await openPhone('manager');
  await phone.page.getByRole('tab', { name: 'Account' }).click();
  await captureScreen(phone, 'account/manager');
});
