import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateStepper } from '../../../components';
import { DAYS_PER_WEEK, type DateRange } from '../../../domain';
import { useFormatters } from '../../../i18n';

interface WeekSelectorProps {
  week: DateRange;
  today: string;
  /** Receives any date of the chosen week. */
  onChange: (date: string) => void;
}

export function WeekSelector({
  week: { startDate, endDate },
  today,
  onChange,
}: WeekSelectorProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateRange } = useFormatters();
  return (
    <DateStepper
      value={startDate}
      today={today}
      maxDate={today}
      stepDayCount={DAYS_PER_WEEK}
      labels={{
        value: formatDateRange(startDate, endDate),
        previous: t('hours.previousWeek'),
        next: t('hours.nextWeek'),
        picker: t('hours.chooseWeek'),
      }}
      onChange={onChange}
    />
  );
}
