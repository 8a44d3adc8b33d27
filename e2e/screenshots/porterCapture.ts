import { captureScreen, pressButton, test, type Phone } from '../support';
import {
  addReturnVisit,
  findButton,
  loadRouteScenes,
  resumeOffline,
} from '../support/porterScenes';

const SHUTTER_NAME = /^Take photo of unit/;

async function captureUnlocked(phone: Phone, name: string): Promise<void> {
  await findButton(phone, 'No bin out').click({ trial: true });
  await captureScreen(phone, `capture/${name}`);
}

test('continuous capture', async ({ openPhone }) => {
  const { buildOpenRoute } = await loadRouteScenes();
  const phone = await openPhone(undefined, {
    preferences: { isTorchOn: true },
  });
  await resumeOffline(phone, addReturnVisit(buildOpenRoute(92), 94));
  await findButton(phone, /^Photo \d/).click();
  await findButton(phone, SHUTTER_NAME).click();
  await captureUnlocked(phone, 'viewfinder');

  await phone.updateSettings({ textScale: 1.5 });
  await captureScreen(phone, 'capture/large-text');
  await phone.updateSettings({ textScale: 1 });

  await findButton(phone, 'More').click();
  await captureScreen(phone, 'capture/more');
  await findButton(phone, 'Close').click();
  await findButton(phone, /Change$/).click();
  await captureScreen(phone, 'capture/change');
  await findButton(phone, 'Retake photo').click();
  await findButton(phone, 'Cancel').waitFor();
  await captureUnlocked(phone, 'retake');
  await findButton(phone, 'Cancel').click();

  await findButton(phone, 'No bin out').click();
  await findButton(phone, 'No bin out').click();
  await captureUnlocked(phone, 'return-visit');
  await findButton(phone, SHUTTER_NAME).click();
  await phone.page.getByRole('heading', { name: 'Unit 308' }).waitFor();
  await pressButton(phone, 'More', /^Come back later/);
  await phone.page.getByText('Next building').waitFor();
  await captureUnlocked(phone, 'next-building');

  await pressButton(
    phone,
    'More',
    'Report an issue',
    'Add photo',
    'Take photo',
  );
  await findButton(phone, 'Photo 1').click({ trial: true });
  await captureScreen(phone, 'capture/report');
  await pressButton(phone, 'Send to manager');
  await phone.page.getByText('Report saved').waitFor();
  await phone.page.getByText('Report saved').waitFor({ state: 'hidden' });

  await phone.page.evaluate(() =>
    window.phone.dependencies.camera.failNextCapture(
      new Error('simulated failure'),
    ),
  );
  await findButton(phone, SHUTTER_NAME).click();
  await captureScreen(phone, 'capture/capture-failed');
});

test('capture without a camera', async ({ openPhone }) => {
  const { buildOpenRoute } = await loadRouteScenes();
  const phone = await openPhone(undefined, {
    settings: { cameraPermission: 'undetermined' },
  });
  await resumeOffline(phone, buildOpenRoute(238));
  await findButton(phone, /^Photo \d/).click();
  await captureUnlocked(phone, 'camera-request');

  await phone.updateSettings({ cameraPermission: 'blocked' });
  await findButton(phone, 'Skipped').click();
  await findButton(phone, 'No access').click();
  await captureUnlocked(phone, 'camera-blocked');

  await phone.page.evaluate(() =>
    window.phone.dependencies.camera.setStartError(
      new Error('simulated failure'),
    ),
  );
  await phone.updateSettings({ cameraPermission: 'granted' });
  await captureUnlocked(phone, 'camera-failed');

  await findButton(phone, 'No bin out').click();
  await captureScreen(phone, 'capture/reason');
  await findButton(phone, 'Bin empty').click();
  await findButton(phone, 'Clock Out').click({ trial: true });
  await captureScreen(phone, 'capture/complete');
});
