import type { LocalFile } from '../../src/adapters/localFile';
import type { LocalNotification } from '../../src/adapters/localNotifications';
import type {
  Coordinates,
  LocationErrorCode,
} from '../../src/adapters/location';
import type {
  LocationPrecision,
  PermissionStatus,
} from '../../src/adapters/permissions';
import type { DoorstepSubject } from '../../server/dev/drawDoorstep';
import type { FakeDependencies } from '../adapters/createFakeDependencies';

export interface PhoneSettings {
  isOnline: boolean;
  coordinates: Coordinates;
  accuracyM: number;
  locationErrorCode: LocationErrorCode | null;
  locationPrecision: LocationPrecision;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  /** The user's answer to a system permission prompt. */
  promptResult: PermissionStatus;
  cameraSubject: DoorstepSubject;
  languageTag: string;
  textScale: number;
}

/** What the app has handed to the operating system since the page loaded. */
export interface PhoneOutput {
  notifications: LocalNotification[];
  openedMapUrls: string[];
  openedSettings: string[];
  sharedTexts: string[];
  sharedFiles: LocalFile[];
}

/**
 * The controls of `/phone.html`, for the panel and for Playwright.
 * Each value of the `device` query parameter is a separate phone with its own data and settings.
 */
export interface PhoneControls {
  getSettings(): PhoneSettings;
  /** Applies `changes` at once and keeps them across reloads. */
  updateSettings(changes: Partial<PhoneSettings>): void;
  getOutput(): PhoneOutput;
  /** Deletes the app's data and the settings, then reloads. */
  eraseDevice(): Promise<void>;
  /** The fakes, for the controls that are not settings. */
  dependencies: FakeDependencies;
}

declare global {
  interface Window {
    /** Set shortly after the page loads, before the app renders. */
    phone: PhoneControls;
  }
}
