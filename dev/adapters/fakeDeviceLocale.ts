import type { DeviceLocale } from '../../src/adapters/deviceLocale';

export interface FakeDeviceLocale extends DeviceLocale {
  setLanguageTags(languageTags: string[]): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeDeviceLocale(): FakeDeviceLocale {
  const state = { languageTags: ['en-US'], timeZone: 'America/Chicago' };
  return {
    getLanguageTags: () => state.languageTags,
    getTimeZone: () => state.timeZone,
    setLanguageTags(languageTags) {
      state.languageTags = languageTags;
    },
    setTimeZone(timeZone) {
      state.timeZone = timeZone;
    },
  };
}
