import { expect, type Page } from '@playwright/test';

import type { PhoneSettings } from '../../dev/preview/phoneControls';
import type { Preferences } from '../../src/redux/preferencesSlice';
import { PREFERENCES_KEY } from '../../src/services/preferenceStorage';
import { getCredentials, getServerTime, type Account } from './api';
import { createApiInterceptor, type ApiInterceptor } from './apiInterceptor';
import { PREVIEW_URL } from './environment';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };

export interface PhoneOptions {
  settings?: Partial<PhoneSettings>;
  /** `hasSeenIntroduction` defaults to true. */
  preferences?: Partial<Preferences>;
}

/** The app in the browser preview, connected to the real server. */
export interface Phone extends ApiInterceptor {
  page: Page;
  signIn(account: Account): Promise<void>;
  updateSettings(changes: Partial<PhoneSettings>): Promise<void>;
  /** Keeps the app's data and the phone's settings. */
  restart(): Promise<void>;
}

export async function startPhone(
  page: Page,
  { settings = {}, preferences }: PhoneOptions = {},
): Promise<Phone> {
  const waitForControls = () => page.waitForFunction(() => 'phone' in window);
  const phone: Phone = {
    ...createApiInterceptor(page),
    page,
    async signIn(account) {
      const { email, password } = getCredentials(account);
      // These selectors work in every language.
      const passwordInput = page.locator('[autocomplete=current-password]');
      await page.locator('[autocomplete=username]').fill(email);
      await passwordInput.fill(password);
      await passwordInput.press('Enter');
      await expect(passwordInput).toBeHidden();
    },
    async updateSettings(changes) {
      await page.evaluate(
        values => window.phone.updateSettings(values),
        changes,
      );
      if (changes.isOnline === false) {
        phone.clearPendingRequests();
      }
    },
    async restart() {
      await page.reload();
      await waitForControls();
    },
  };

  await page.clock.setSystemTime(await getServerTime());
  await page.goto(`${PREVIEW_URL}/phone.html`);
  await waitForControls();
  await phone.updateSettings(settings);
  await page.evaluate(
    ({ key, json }) => window.phone.dependencies.storage.setItem(key, json),
    {
      key: PREFERENCES_KEY,
      json: JSON.stringify({ hasSeenIntroduction: true, ...preferences }),
    },
  );
  await phone.restart();
  return phone;
}
