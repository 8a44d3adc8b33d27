import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countCalendarDays, type DateRange } from '../../domain';
import { useFormatters } from '../../i18n';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ModalLayer, type ModalControlProps } from '../overlays/ModalLayer';
import { SheetPanel } from '../overlays/SheetPanel';
import { MonthCalendar, type CalendarLimits } from './MonthCalendar';

interface DateRangePickerSheetProps extends ModalControlProps, CalendarLimits {
  title: string;
  value: DateRange | null | undefined;
  onChange: (range: DateRange) => void;
  maxDayCount?: number;
  /** Shown above the calendar, such as preset ranges. */
  children?: ReactNode;
}

/** The first press starts a range, and the second ends it in either direction. */
function extendRange(
  { startDate, endDate }: Partial<DateRange>,
  date: string,
): Partial<DateRange> {
  if (startDate === undefined || endDate !== undefined) {
    return { startDate: date };
  }
  return date < startDate
    ? { startDate: date, endDate: startDate }
    : { startDate, endDate: date };
}

function DateRangePanel({
  onClose,
  title,
  value,
  onChange,
  maxDayCount = Infinity,
  children,
  ...limits
}: Omit<DateRangePickerSheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatServiceDate } = useFormatters();
  const [draft, setDraft] = useState<Partial<DateRange>>(value ?? {});
  const { startDate, endDate } = draft;
  const range =
    startDate === undefined
      ? null
      : { startDate, endDate: endDate ?? startDate };
  const isTooLong = range !== null && countCalendarDays(range) > maxDayCount;

  function getSubtitle(): string {
    if (startDate === undefined) {
      return t('pickers.chooseStartDate');
    }
    return endDate === undefined
      ? t('pickers.chooseEndDate', { startDate: formatServiceDate(startDate) })
      : formatDateRange(startDate, endDate);
  }

  function submitRange(): void {
    if (range) {
      onClose();
      onChange(range);
    }
  }

  return (
    <SheetPanel
      title={title}
      subtitle={getSubtitle()}
      onClose={onClose}
      footer={
        <>
          {isTooLong && (
            <Banner
              tone="error"
              message={t('pickers.rangeTooLong', { maxDayCount })}
            />
          )}
          <Button
            label={t('actions.done')}
            disabled={range === null || isTooLong}
            onPress={submitRange}
          />
        </>
      }
    >
      {children}
      <MonthCalendar
        {...limits}
        {...draft}
        onDatePress={date => setDraft(extendRange(draft, date))}
      />
    </SheetPanel>
  );
}

/** Picks an inclusive range. `onChange` is called on Done; closing discards the selection. */
export function DateRangePickerSheet({
  visible,
  ...panelProps
}: DateRangePickerSheetProps): ReactElement {
  return (
    <ModalLayer visible={visible} onClose={panelProps.onClose}>
      <DateRangePanel {...panelProps} />
    </ModalLayer>
  );
}
