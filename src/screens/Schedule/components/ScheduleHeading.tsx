import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconLabel, SectionTitle } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { ScheduleDay } from '../../../services/scheduleQueries';

interface ScheduleHeadingProps {
  days: ScheduleDay[] | undefined;
  selectedDate: string | null;
  onShowWeek: () => void;
}

export function ScheduleHeading({
  days = [],
  selectedDate,
  onShowWeek,
}: ScheduleHeadingProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatServiceDate } = useFormatters();
  if (selectedDate) {
    return (
      <SectionTitle
        title={formatServiceDate(selectedDate, 'medium')}
        trailing={
          <Button
            variant="ghost"
            size="small"
            label={t('week.showWeek')}
            onPress={onShowWeek}
          />
        }
      />
    );
  }
  const unassignedCount = days.reduce(
    (sum, day) => sum + day.unassignedCount,
    0,
  );
  return (
    <SectionTitle
      title={t('week.allNights')}
      trailing={
        unassignedCount > 0 && (
          <IconLabel
            icon="alert-circle"
            color="warning"
            label={t('week.unassigned', { count: unassignedCount })}
          />
        )
      }
    />
  );
}
