import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateRangePickerSheet, FilterChip } from '../../../components';
import type { DateRange } from '../../../domain';
import { useCompanyDate } from '../../../hooks/useCompanyDate';
import { useFormatters } from '../../../i18n';

interface DateRangeFilterProps {
  value: Partial<DateRange>;
  onChange: (range: Partial<DateRange>) => void;
}

export function DateRangeFilter({
  value: { startDate, endDate },
  onChange,
}: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation('issues');
  const { formatDateRange } = useFormatters();
  const today = useCompanyDate();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const range = startDate && endDate ? { startDate, endDate } : null;

  function clearFilter(): void {
    setIsPickerVisible(false);
    onChange({ startDate: undefined, endDate: undefined });
  }

  return (
    <>
      <FilterChip
        label={
          range
            ? formatDateRange(range.startDate, range.endDate)
            : t('fields.dates')
        }
        selected={range !== null}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateRangePickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('fields.dates')}
        today={today}
        maxDate={today}
        value={range}
        onChange={onChange}
      >
        {range && (
          <Button
            variant="secondary"
            size="small"
            label={t('filters.anyDate')}
            onPress={clearFilter}
          />
        )}
      </DateRangePickerSheet>
    </>
  );
}
