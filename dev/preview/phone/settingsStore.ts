import properties from '../../../server/dev/seed/properties.json';
import {
  createEmitter,
  type Unsubscribe,
} from '../../../src/adapters/subscription';
import type { PhoneSettings } from '../phoneControls';

const { lat, lng } = properties[0] ?? { lat: 0, lng: 0 };

const DEFAULT_SETTINGS: PhoneSettings = {
  isOnline: true,
  coordinates: { lat, lng },
  accuracyM: 6,
  locationErrorCode: null,
  locationPrecision: 'precise',
  locationPermission: 'granted',
  cameraPermission: 'granted',
  notificationsPermission: 'granted',
  promptResult: 'granted',
  cameraSubject: 'bin',
  languageTag: 'en-US',
  textScale: 1,
};

export interface SettingsStore {
  getSettings(): PhoneSettings;
  updateSettings(changes: Partial<PhoneSettings>): void;
  deleteSettings(): void;
  subscribe(listener: (settings: PhoneSettings) => void): Unsubscribe;
}

export function createSettingsStore(storageKey: string): SettingsStore {
  const updates = createEmitter<PhoneSettings>();
  let settings: PhoneSettings = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  };
  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      localStorage.setItem(storageKey, JSON.stringify(settings));
      updates.emit(settings);
    },
    deleteSettings: () => localStorage.removeItem(storageKey),
    subscribe: updates.subscribe,
  };
}
