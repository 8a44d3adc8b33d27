import type { AppDependencies } from '../../src/adapters/appDependencies';
import { createFakeAppState, type FakeAppState } from './fakeAppState';
import {
  createFakeBackgroundScheduler,
  type FakeBackgroundScheduler,
} from './fakeBackgroundScheduler';
import {
  createFakeCamera,
  type CameraScene,
  type FakeCamera,
} from './fakeCamera';
import { createFakeClock, type FakeClock } from './fakeClock';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import {
  createFakeDeviceLocale,
  type FakeDeviceLocale,
} from './fakeDeviceLocale';
import { createFakeDisk, type FakeDisk } from './fakeDisk';
import { createFakeEventStream, type FakeEventStream } from './fakeEventStream';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import {
  createFakeFileSystem,
  type FakeFileSystem,
  type FileUriFactory,
} from './fakeFileSystem';
import {
  createFakeHttpTransport,
  type FakeHttpTransport,
  type FetchHandler,
} from './fakeHttpTransport';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeMaps, type FakeMaps } from './fakeMaps';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakeNotifications';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import {
  createFakeKeyValueStorage,
  createFakeSecureStorage,
  type FakeSecureStorage,
} from './fakeStorage';
import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeMapDirections,
  createFakeSharing,
  type FakeHaptics,
  type FakeKeepAwake,
  type FakeMapDirections,
  type FakeSharing,
} from './recordingFakes';

/** `AppDependencies` whose adapters also have controls and recordings. */
export interface FakeDependencies extends AppDependencies {
  appState: FakeAppState;
  backgroundScheduler: FakeBackgroundScheduler;
  camera: FakeCamera;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  deviceLocale: FakeDeviceLocale;
  disk: FakeDisk;
  eventStream: FakeEventStream;
  filePicker: FakeFilePicker;
  haptics: FakeHaptics;
  http: FakeHttpTransport;
  keepAwake: FakeKeepAwake;
  location: FakeLocation;
  mapDirections: FakeMapDirections;
  maps: FakeMaps;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  photoFiles: FakeFileSystem;
  secureStorage: FakeSecureStorage;
  sharing: FakeSharing;
}

export interface FakeDependenciesOptions {
  /** The server. The default answers 503 to every request. */
  fetch?: FetchHandler;
  apiUrl?: string;
  /** The `disk` of earlier dependencies, to simulate a restart. */
  disk?: FakeDisk;
  cameraScene?: CameraScene;
  createFileUri?: FileUriFactory;
}

/** Returns a simulated phone that is online, in the foreground and has every permission. */
export function createFakeDependencies({
  fetch = async () => new Response(null, { status: 503 }),
  apiUrl = 'https://api.nightround.test',
  disk = createFakeDisk(),
  cameraScene,
  createFileUri,
}: FakeDependenciesOptions = {}): FakeDependencies {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const permissions = createFakePermissions();
  const fileSystem = createFakeFileSystem(disk.documentFiles, createFileUri);
  const camera = createFakeCamera(fileSystem, cameraScene);
  const http = createFakeHttpTransport(fetch, connectivity, fileSystem);

  return {
    apiUrl,
    appState: createFakeAppState(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    camera,
    CameraView: camera.CameraView,
    clock,
    connectivity,
    deviceInfo: {
      appVersion: '1.0.0 (1)',
      deviceModel: 'Simulated phone',
    },
    deviceLocale: createFakeDeviceLocale(),
    disk,
    eventStream: createFakeEventStream(http.fetch, connectivity),
    filePicker: createFakeFilePicker(fileSystem),
    haptics: createFakeHaptics(),
    http,
    idGenerator: { generateId: () => crypto.randomUUID() },
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation(clock, permissions),
    mapDirections: createFakeMapDirections(),
    maps: createFakeMaps(),
    notifications: createFakeNotifications(permissions),
    permissions,
    photoFiles: fileSystem,
    secureStorage: createFakeSecureStorage(
      disk.keychainEntries,
      fileSystem.assertFreeSpace,
    ),
    sharing: createFakeSharing(),
    storage: createFakeKeyValueStorage(
      disk.storageEntries,
      fileSystem.assertFreeSpace,
    ),
  };
}
