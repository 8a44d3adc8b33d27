import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryBoundary,
  Screen,
  SkeletonList,
} from '../../components';
import { useServiceRoutes } from '../../services/serviceRouteQueries';
import { useBuildings } from '../../services/unitSetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { RouteForm } from './components/RouteForm';
import { getNewRouteValues, getStoredRouteValues } from './routeFormSchema';

export function RouteFormScreen({
  navigation,
  route,
}: RootScreenProps<'RouteForm'>): ReactElement {
  const { propertyId, routeId } = route.params;
  const { t } = useTranslation('schedule');
  const buildingQuery = useBuildings(propertyId);
  const routeQuery = useServiceRoutes(propertyId);
  const { data: buildings } = buildingQuery;
  const { data: serviceRoutes } = routeQuery;
  const title = t(routeId ? 'form.editTitle' : 'form.newTitle');

  if (!buildings || !serviceRoutes) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <QueryBoundary<unknown>
          query={buildings ? routeQuery : buildingQuery}
          skeleton={<SkeletonList shape="row" />}
        >
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  if (!routeId && !buildings.some(building => building.active)) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <EmptyState
          icon="home-outline"
          title={t('form.noBuildingsTitle')}
          message={t('form.noBuildingsMessage')}
          action={{
            icon: 'add',
            label: t('form.addUnits'),
            onPress: () => navigation.replace('Buildings', { propertyId }),
          }}
        />
      </Screen>
    );
  }
  const storedRoute = serviceRoutes.find(({ id }) => id === routeId);
  const defaultName = serviceRoutes.length === 0 ? t('form.defaultName') : '';
  return (
    <RouteForm
      title={title}
      propertyId={propertyId}
      routeId={routeId}
      buildings={buildings}
      defaultValues={
        storedRoute
          ? getStoredRouteValues(storedRoute, buildings)
          : getNewRouteValues(defaultName, buildings)
      }
    />
  );
}
