export { createI18n } from './createI18n';
export type { Language } from './resources';
export { useErrorMessage } from './useErrorMessage';
export { useFormatters, type Formatters } from './useFormatters';
export { useLanguage } from './useLanguage';
