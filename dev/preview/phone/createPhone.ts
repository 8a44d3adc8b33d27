import {
  createFakeDependencies,
  type FakeDependencies,
} from '../../adapters/createFakeDependencies';
import type { FakeDisk } from '../../adapters/fakeDisk';
import type { PhoneControls, PhoneSettings } from '../phoneControls';
import { openBrowserDisk } from './browserDisk';
import { downloadInBrowser, pickBrowserFile } from './browserFiles';
import { createDoorstepScene } from './doorstepScene';
import { createSettingsStore, type SettingsStore } from './settingsStore';

const LOCATION_INTERVAL_MS = 3000;

/** A user changes these in the Settings app, so the app leaves the foreground and returns. */
const SYSTEM_SETTING_NAMES: (keyof PhoneSettings)[] = [
  'locationErrorCode',
  'locationPrecision',
  'locationPermission',
  'cameraPermission',
  'notificationsPermission',
  'languageTag',
];

export async function createPhone(deviceName: string): Promise<PhoneControls> {
  const storageName = `nightround-preview:${deviceName}`;
  const disk = await openBrowserDisk(storageName);
  const settingsStore = createSettingsStore(storageName);
  const dependencies = createBrowserDependencies(disk, settingsStore);

  applySettings(dependencies, settingsStore.getSettings());
  settingsStore.subscribe(settings => applySettings(dependencies, settings));
  setInterval(() => dependencies.location.emitFix(), LOCATION_INTERVAL_MS);

  return {
    dependencies,
    getSettings: settingsStore.getSettings,
    updateSettings(changes) {
      if (SYSTEM_SETTING_NAMES.some(name => name in changes)) {
        dependencies.appState.setForeground(false);
        // The delay lets React commit the background state first.
        setTimeout(() => dependencies.appState.setForeground(true), 50);
      }
      settingsStore.updateSettings(changes);
    },
    getOutput: () => ({
      notifications: dependencies.notifications.getDisplayedNotifications(),
      openedMapUrls: dependencies.mapDirections.openedUrls,
      openedSettings: dependencies.permissions.openedSettings,
      sharedTexts: dependencies.sharing.sharedTexts,
      sharedFiles: dependencies.sharing.sharedFiles,
    }),
    async eraseDevice() {
      settingsStore.deleteSettings();
      await disk.deleteContents();
      location.reload();
    },
  };
}

function createBrowserDependencies(
  disk: FakeDisk,
  settingsStore: SettingsStore,
): FakeDependencies {
  const fakes = createFakeDependencies({
    apiUrl: `${location.origin}/api`,
    fetch: request => fetch(request),
    disk,
    cameraScene: createDoorstepScene(
      () => settingsStore.getSettings().cameraSubject,
    ),
    createFileUri: (_absolutePath, bytes) =>
      URL.createObjectURL(new Blob([bytes])),
  });
  fakes.deviceLocale.setTimeZone(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );

  return {
    ...fakes,
    filePicker: {
      ...fakes.filePicker,
      pickSpreadsheet: () =>
        pickBrowserFile(fakes.photoFiles, '.csv,.tsv,.txt,.xlsx'),
      pickLogo: () => pickBrowserFile(fakes.photoFiles, 'image/png,image/jpeg'),
    },
    permissions: {
      ...fakes.permissions,
      async requestPermission(name) {
        const status = await fakes.permissions.requestPermission(name);
        settingsStore.updateSettings({ [`${name}Permission`]: status });
        return status;
      },
    },
    sharing: {
      ...fakes.sharing,
      async shareFile(file) {
        await fakes.sharing.shareFile(file);
        downloadInBrowser(file);
      },
    },
  };
}

function applySettings(
  dependencies: FakeDependencies,
  settings: PhoneSettings,
): void {
  const { connectivity, deviceLocale, location, permissions } = dependencies;
  permissions.setStatus('location', settings.locationPermission);
  permissions.setStatus('camera', settings.cameraPermission);
  permissions.setStatus('notifications', settings.notificationsPermission);
  permissions.setLocationPrecision(settings.locationPrecision);
  permissions.setPromptResult(settings.promptResult);
  deviceLocale.setLanguageTags([settings.languageTag]);
  connectivity.setOnline(settings.isOnline);
  location.setState({
    ...settings.coordinates,
    accuracyM: settings.accuracyM,
    errorCode: settings.locationErrorCode,
  });
  document.body.dataset.online = String(settings.isOnline);
  document.body.style.setProperty('--text-scale', String(settings.textScale));
}
