import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, Screen } from '../../components';
import {
  addServiceDays,
  DAYS_PER_WEEK,
  SCHEDULE_HORIZON_DAYS,
} from '../../domain';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { useFormatters } from '../../i18n';
import {
  useScheduleDays,
  useScheduledServices,
  type ScheduledService,
} from '../../services/scheduleQueries';
import type { PropertyScope } from '../../types/schedule';
import type { RootScreenProps } from '../../types/navigation';
import { RestoreBanner } from './components/RestoreBanner';
import { ScheduleHeading } from './components/ScheduleHeading';
import { ScheduleToolbar } from './components/ScheduleToolbar';
import { ServiceCard } from './components/ServiceCard';
import { WeekStrip } from './components/WeekStrip';

const MAX_WEEK_OFFSET = SCHEDULE_HORIZON_DAYS / DAYS_PER_WEEK - 1;

export function ScheduleScreen({
  navigation,
  route,
}: RootScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDateRange } = useFormatters();
  const [scope, setScope] = useState<PropertyScope>(route.params ?? {});
  const [weekOffset, setWeekOffset] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const today = useCompanyDate();
  const startDate = addServiceDays(today, weekOffset * DAYS_PER_WEEK);
  const endDate = addServiceDays(startDate, DAYS_PER_WEEK - 1);
  const { data: days } = useScheduleDays({ ...scope, startDate, endDate });
  const filter = {
    ...scope,
    startDate: selectedDate ?? startDate,
    endDate: selectedDate ?? endDate,
  };
  const query = useScheduledServices(filter);

  function showWeek(offset: number): void {
    setWeekOffset(offset);
    setSelectedDate(null);
  }

  function openCancellation(): void {
    const serviceDate = weekOffset < 0 ? today : filter.startDate;
    navigation.navigate('CancelServices', { ...scope, serviceDate });
  }

  return (
    <Screen
      layout="list"
      title={t('week.title')}
      subtitle={formatDateRange(startDate, endDate)}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="caret-back"
            accessibilityLabel={t('week.previous')}
            onPress={() => showWeek(weekOffset - 1)}
          />
          <IconButton
            icon="caret-forward"
            accessibilityLabel={t('week.next')}
            disabled={weekOffset >= MAX_WEEK_OFFSET}
            onPress={() => showWeek(weekOffset + 1)}
          />
        </>
      }
      headerContent={
        <WeekStrip
          range={{ startDate, endDate }}
          days={days}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
      }
      footer={
        <ScheduleToolbar
          scope={scope}
          onScopeChange={setScope}
          onCancel={openCancellation}
        />
      }
    >
      <PagedList<ScheduledService>
        key={JSON.stringify(filter)}
        query={query}
        keyExtractor={service => service.id}
        renderItem={({ item }) => <ServiceCard service={item} />}
        header={
          <>
            <ScheduleHeading
              days={days}
              selectedDate={selectedDate}
              onShowWeek={() => setSelectedDate(null)}
            />
            {selectedDate ? (
              <RestoreBanner scope={{ ...scope, serviceDate: selectedDate }} />
            ) : null}
          </>
        }
        empty={
          <EmptyState
            compact
            icon="calendar-outline"
            title={t('week.emptyTitle')}
            message={t('week.emptyMessage')}
            action={
              selectedDate
                ? {
                    label: t('week.showWeek'),
                    onPress: () => setSelectedDate(null),
                  }
                : {
                    label: t('week.openProperties'),
                    onPress: () => navigation.navigate('Properties'),
                  }
            }
          />
        }
      />
    </Screen>
  );
}
