import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  IconButton,
  QueryBoundary,
  Screen,
  SectionTitle,
  Skeleton,
} from '../../components';
import { radii } from '../../constants/theme';
import { usePropertySetup } from '../../services/propertySetupQueries';
import type { RootScreenProps } from '../../types/navigation';
import { findSetupGap } from '../../utils/setupGap';
import { GeofenceCard } from './components/GeofenceCard';
import { PropertyActions } from './components/PropertyActions';
import { PropertyDetails } from './components/PropertyDetails';
import { SetupRows } from './components/SetupRows';

export function PropertySetupScreen({
  navigation,
  route,
}: RootScreenProps<'PropertySetup'>): ReactElement {
  const { propertyId } = route.params;
  const { t } = useTranslation('properties');
  const query = usePropertySetup(propertyId);
  const gap = query.data ? findSetupGap(query.data) : null;

  return (
    <Screen
      title={query.data?.name ?? t('setup.title')}
      subtitle={query.data?.address}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      actions={
        query.data && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('form.editTitle')}
            onPress={() => navigation.navigate('PropertyForm', { propertyId })}
          />
        )
      }
      footer={
        gap && (
          <Button
            icon="add"
            label={t(`gaps.${gap}.action`)}
            onPress={() =>
              navigation.navigate(gap === 'noUnits' ? 'Buildings' : 'Routes', {
                propertyId,
              })
            }
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <Skeleton height={260} radius={radii.card} />
            <Skeleton height={240} radius={radii.card} />
          </>
        }
      >
        {property => (
          <>
            {property.archivedAt ? (
              <Banner
                icon="archive"
                title={t('setup.archivedTitle')}
                message={t('setup.archivedMessage')}
              />
            ) : null}
            {gap && (
              <Banner
                tone="warning"
                title={t(`gaps.${gap}.title`, {
                  count: property.unroutedBuildingCount,
                })}
                message={t(`gaps.${gap}.message`)}
              />
            )}
            <SetupRows property={property} />
            <SectionTitle title={t('geofence.title')} />
            <GeofenceCard property={property} />
            <SectionTitle title={t('setup.details')} />
            <PropertyDetails property={property} />
            <PropertyActions property={property} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
