import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionTitle } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../i18n';
import type { PropertyOverview } from '../../../services/dashboardQueries';

export function ServiceList({
  overview,
}: {
  overview: PropertyOverview;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatInstantWindow } = useFormatters();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <>
      <SectionTitle title={t('overview.schedule')} />
      <Card dense>
        {overview.services.map(service => (
          <ListRow
            key={service.id}
            icon="calendar"
            title={service.routeName}
            subtitle={[
              formatInstantWindow(
                service.windowStartAt,
                service.windowEndAt,
                overview.property.timezone,
              ),
              ...(service.isCancelled
                ? [t('status.cancelled')]
                : service.porterNames),
            ].join(' · ')}
            onPress={
              isAdmin
                ? () =>
                    navigation.navigate('ScheduledService', {
                      scheduledServiceId: service.id,
                    })
                : undefined
            }
          />
        ))}
      </Card>
    </>
  );
}
