import type { ReactElement } from 'react';

import { BottomSheet } from '../overlays/BottomSheet';
import type { ModalControlProps } from '../overlays/ModalLayer';
import type { SheetPanelProps } from '../overlays/SheetPanel';
import { MonthCalendar, type CalendarLimits } from './MonthCalendar';

interface DatePickerSheetProps
  extends
    ModalControlProps,
    CalendarLimits,
    Pick<SheetPanelProps, 'title' | 'footer'> {
  value: string | null | undefined;
  onChange: (date: string) => void;
}

/** Picks one "YYYY-MM-DD" date and closes. */
export function DatePickerSheet({
  visible,
  onClose,
  title,
  footer,
  value,
  onChange,
  ...limits
}: DatePickerSheetProps): ReactElement {
  const selectedDate = value ?? undefined;
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={footer}
    >
      <MonthCalendar
        {...limits}
        startDate={selectedDate}
        endDate={selectedDate}
        onDatePress={date => {
          onClose();
          onChange(date);
        }}
      />
    </BottomSheet>
  );
}
