import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, type DateFormatters } from '../utils/dateFormat';
import {
  createLabelFormatters,
  type LabelFormatters,
} from '../utils/labelFormat';
import * as numberFormatters from '../utils/numberFormat';
import { useLanguage } from './useLanguage';

export type Formatters = DateFormatters &
  LabelFormatters &
  typeof numberFormatters;

/** Returns the date, number and label formatters of the current language. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(
    () => ({
      ...createDateFormatters(language),
      ...createLabelFormatters(t),
      ...numberFormatters,
    }),
    [language, t],
  );
}
