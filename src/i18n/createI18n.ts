import { createInstance, type i18n as I18n } from 'i18next';

import { formatNumber } from '../utils/numberFormat';
import { resources, type Language } from './resources';

/** Returns an initialized i18next instance for `I18nextProvider`. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  // The built-in format would give "es" the separators of Spain (1.234,5).
  i18n.services.formatter?.add('number', value => formatNumber(value));
  return i18n;
}
