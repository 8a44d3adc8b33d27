import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ChipRow,
  ChoiceChip,
  DateRangePickerSheet,
  FilterChip,
} from '../../../components';
import {
  DAYS_PER_WEEK,
  MAX_DATE_RANGE_DAYS,
  TREND_DAY_COUNT,
  type DateRange,
} from '../../../domain';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { useFormatters } from '../../../i18n';
import type { AnalyticsFilter } from '../../../services/analyticsQueries';
import { styles } from '../styles';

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
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate, dayCount = TREND_DAY_COUNT } = filter;

  function formatPreset(presetDayCount: number): string {
    return t('range.weeks', { count: presetDayCount / DAYS_PER_WEEK });
  }

  function selectPreset(presetDayCount: number): void {
    setIsOpen(false);
    onChange({
      dayCount: presetDayCount,
      startDate: undefined,
      endDate: undefined,
    });
  }

  return (
    <>
      <FilterChip
        selected
        label={
          startDate && endDate
            ? formatDateRange(startDate, endDate)
            : formatPreset(dayCount)
        }
        onPress={() => setIsOpen(true)}
      />
      <DateRangePickerSheet
        visible={isOpen}
        title={t('range.title')}
        value={range}
        today={today}
        maxDate={today}
        maxDayCount={MAX_DATE_RANGE_DAYS}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.presets}>
          <ChipRow>
            {PRESET_DAY_COUNTS.map(presetDayCount => (
              <ChoiceChip
                key={presetDayCount}
                label={formatPreset(presetDayCount)}
                selected={!startDate && presetDayCount === dayCount}
                onPress={() => selectPreset(presetDayCount)}
              />
            ))}
          </ChipRow>
        </View>
      </DateRangePickerSheet>
    </>
  );
}
