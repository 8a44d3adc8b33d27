import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  QueryBoundary,
  Screen,
  SkeletonList,
} from '../../components';
import { usePropertySetup } from '../../services/propertySetupQueries';
import { useServiceRoutes } from '../../services/serviceRouteQueries';
import type { RootScreenProps } from '../../types/navigation';
import { CoverageBanner } from './components/CoverageBanner';
import { RouteCard } from './components/RouteCard';

export function RoutesScreen({
  navigation,
  route,
}: RootScreenProps<'Routes'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('schedule');
  const { data: property } = usePropertySetup(propertyId);
  const query = useServiceRoutes(propertyId);
  const isScheduled = Boolean(query.data?.length) && !property?.archivedAt;
  const openForm = (routeId?: string) =>
    navigation.navigate('RouteForm', { propertyId, routeId });

  return (
    <Screen
      title={t('routes.title')}
      subtitle={property?.name}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      actions={
        isScheduled && (
          <IconButton
            icon="calendar-outline"
            accessibilityLabel={t('week.title')}
            onPress={() => navigation.navigate('Schedule', { propertyId })}
          />
        )
      }
      footer={
        isScheduled && (
          <Button
            icon="add"
            label={t('routes.add')}
            onPress={() => openForm()}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={2} />}
        isEmpty={serviceRoutes => serviceRoutes.length === 0}
        empty={
          <EmptyState
            icon="trail-sign-outline"
            title={t('routes.emptyTitle')}
            message={t('routes.emptyMessage')}
            action={{
              icon: 'add',
              label: t('routes.add'),
              onPress: () => openForm(),
            }}
          />
        }
      >
        {serviceRoutes => (
          <>
            {property && <CoverageBanner property={property} />}
            {serviceRoutes.map(serviceRoute => (
              <RouteCard
                key={serviceRoute.id}
                propertyId={propertyId}
                serviceRoute={serviceRoute}
                onEdit={() => openForm(serviceRoute.id)}
              />
            ))}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
