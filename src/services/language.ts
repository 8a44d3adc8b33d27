import type { i18n as I18n } from 'i18next';

import type { AppDependencies } from '../adapters/appDependencies';
import { createI18n } from '../i18n/createI18n';
import { resources, type Language } from '../i18n/resources';
import type { AppStore } from '../redux/store';

function isLanguage(code: string | undefined): code is Language {
  return code !== undefined && code in resources;
}

/** Returns the first supported language of `languageTags`, or English. */
function selectLanguage(languageTags: string[]): Language {
  return languageTags.map(tag => tag.split('-')[0]).find(isLanguage) ?? 'en';
}

/** Returns an i18next instance that follows the language preference, or else the phone. */
export function createAppI18n(
  { appState, deviceLocale }: AppDependencies,
  store: AppStore,
): I18n {
  let deviceLanguage = selectLanguage(deviceLocale.getLanguageTags());
  const i18n = createI18n(deviceLanguage);

  function applyLanguage(): void {
    const language = store.getState().preferences.language ?? deviceLanguage;
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  }

  store.subscribe(applyLanguage);
  appState.subscribe(() => {
    deviceLanguage = selectLanguage(deviceLocale.getLanguageTags());
    applyLanguage();
  });
  return i18n;
}
