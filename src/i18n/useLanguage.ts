import type { i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Language } from './resources';

export function getLanguage(i18n: I18n): Language {
  return i18n.resolvedLanguage === 'es' ? 'es' : 'en';
}

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n);
}
