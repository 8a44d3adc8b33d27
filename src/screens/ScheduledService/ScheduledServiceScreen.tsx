import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  ListRow,
  QueryBoundary,
  Screen,
  SectionTitle,
  SkeletonList,
} from '../../components';
import { ScheduleStatusChip } from '../../components/schedule/ScheduleStatusChip';
import { useFormatters } from '../../i18n';
import { useScheduledService } from '../../services/scheduleQueries';
import type { RootScreenProps } from '../../types/navigation';
import { PorterList } from './components/PorterList';
import { ServiceActions } from './components/ServiceActions';
import { ServiceFooter } from './components/ServiceFooter';
import { isEditable } from './serviceRules';

export function ScheduledServiceScreen({
  navigation,
  route,
}: RootScreenProps<'ScheduledService'>): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatInstantWindow, formatServiceDate } = useFormatters();
  const query = useScheduledService(route.params.scheduledServiceId);
  const { data } = query;

  return (
    <Screen
      title={data?.property.name ?? t('week.title')}
      subtitle={data && formatServiceDate(data.serviceDate, 'long')}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      footer={
        data &&
        (isEditable(data) || data.isRestorable) && (
          <ServiceFooter service={data} />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonList count={3} />}>
        {service => (
          <>
            <Card dense>
              <ListRow
                titleVariant="heading"
                title={formatInstantWindow(
                  service.windowStartAt,
                  service.windowEndAt,
                  service.property.timezone,
                )}
                subtitle={service.route.name}
                icon="time"
                iconColor="primary"
                trailing={<ScheduleStatusChip service={service} />}
              />
            </Card>
            {service.status === 'cancelled' && (
              <Banner
                tone="warning"
                icon="ban"
                title={t('service.cancelled')}
                message={service.cancelReason ?? t('service.cancelledBySetup')}
              />
            )}
            <SectionTitle title={t('porters')} />
            <PorterList service={service} />
            <SectionTitle title={t('service.more')} />
            <ServiceActions service={service} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
