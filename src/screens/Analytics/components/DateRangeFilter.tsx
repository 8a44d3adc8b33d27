import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFilterChip } from '../../../components';
import {
  DAYS_PER_WEEK,
  TREND_DAY_COUNT,
  type DateRange,
} from '../../../domain';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { useFormatters } from '../../../i18n';
import type { AnalyticsFilter } from '../../../services/analyticsQueries';

const PRESET_DAY_COUNTS = [7, TREND_DAY_COUNT, 84];

interface DateRangeFilterProps {
  filter: AnalyticsFilter;
  /** The dates that the server resolved for `filter`. */
  range: DateRange | undefined;
  onChange: (changes: AnalyticsFilter) => void;
}

export function DateRangeFilter({
  filter,
  range,
  onChange,
}: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateRange } = useFormatters();
  const today = useCompanyDate();
  const { startDate, endDate, dayCount = TREND_DAY_COUNT } = filter;

  function formatPreset(presetDayCount: number): string {
    return t('range.weeks', { count: presetDayCount / DAYS_PER_WEEK });
  }

  function selectPreset(presetDayCount: number): void {
    onChange({
      dayCount: presetDayCount,
      startDate: undefined,
      endDate: undefined,
    });
  }

  return (
    <DateRangeFilterChip
      label={
        startDate && endDate
          ? formatDateRange(startDate, endDate)
          : formatPreset(dayCount)
      }
      value={range}
      today={today}
      presets={PRESET_DAY_COUNTS.map(presetDayCount => ({
        label: formatPreset(presetDayCount),
        selected: !startDate && presetDayCount === dayCount,
        onSelect: () => selectPreset(presetDayCount),
      }))}
      onChange={onChange}
    />
  );
}
