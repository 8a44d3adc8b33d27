import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import type { ScheduledService } from '../../../services/scheduleQueries';
import { isEditable } from '../serviceRules';

export function ServiceActions({
  service,
}: {
  service: ScheduledService;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const hasStarted = new Date(service.windowStartAt) <= useNow();
  const { id: scheduledServiceId, serviceDate } = service;
  const propertyId = service.property.id;
  return (
    <Card dense>
      {hasStarted && (
        <>
          <ListRow
            icon="pulse"
            iconColor="success"
            title={t('service.progress')}
            subtitle={t('service.progressDetail')}
            onPress={() =>
              navigation.navigate('PropertyOverview', {
                propertyId,
                date: serviceDate,
              })
            }
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="trail-sign"
        iconColor="accent"
        title={t('routes.title')}
        subtitle={t('service.routesDetail')}
        onPress={() => navigation.navigate('Routes', { propertyId })}
      />
      {isEditable(service) && (
        <>
          <Divider />
          <ListRow
            icon="ban"
            iconColor="error"
            title={t('service.cancel')}
            titleColor="error"
            subtitle={t('service.cancelDetail')}
            onPress={() =>
              navigation.navigate('CancelServices', {
                scheduledServiceId,
                serviceDate,
              })
            }
          />
        </>
      )}
    </Card>
  );
}
