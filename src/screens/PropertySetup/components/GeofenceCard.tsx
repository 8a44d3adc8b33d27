import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { Card, DetailRow, useTheme } from '../../../components';
import { formatCoordinates } from '../../../domain';
import type { PropertySetup } from '../../../services/propertySetupQueries';
import { styles } from '../styles';

export function GeofenceCard({
  property,
}: {
  property: PropertySetup;
}): ReactElement {
  const { t } = useTranslation('properties');
  const { maps } = useDependencies();
  const color = useTheme().colors.primary;
  const center = { lat: property.lat, lng: property.lng };
  const radiusM = property.geofenceRadiusM;
  return (
    <Card dense>
      {maps.isAvailable && (
        <View style={styles.mapFrame}>
          <maps.MapView
            accessibilityLabel={t('geofence.map')}
            geofence={{ center, radiusM, color }}
            style={styles.map}
          />
        </View>
      )}
      <DetailRow
        icon="location-outline"
        label={t('geofence.center')}
        value={formatCoordinates(center)}
      />
      <DetailRow
        icon="radio-button-on-outline"
        label={t('geofence.radius')}
        value={t('geofence.meters', { radiusM })}
      />
    </Card>
  );
}
