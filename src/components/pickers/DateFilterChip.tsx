import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { Button } from '../Button';
import { FilterChip } from '../ChoiceChip';
import { DatePickerSheet } from './DatePickerSheet';
import type { CalendarLimits } from './MonthCalendar';

interface DateFilterChipProps extends CalendarLimits {
  value: string | undefined;
  onChange: (date: string | undefined) => void;
  /** Names the state without a date, on the chip and on the button that restores it. */
  emptyLabel: string;
}

/** A filter chip that picks one service date. */
export function DateFilterChip({
  value,
  onChange,
  emptyLabel,
  ...limits
}: DateFilterChipProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatServiceDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function clearDate(): void {
    setIsOpen(false);
    onChange(undefined);
  }

  return (
    <>
      <FilterChip
        label={value ? formatServiceDate(value, 'medium') : emptyLabel}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerSheet
        {...limits}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('chooseDate')}
        value={value}
        onChange={onChange}
        footer={
          value ? (
            <Button
              variant="secondary"
              label={emptyLabel}
              onPress={clearDate}
            />
          ) : undefined
        }
      />
    </>
  );
}
