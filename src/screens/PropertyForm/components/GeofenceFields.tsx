import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import { Text, TextField, useTheme } from '../../../components';
import {
  formatCoordinates,
  parseCoordinates,
  type Coordinates,
} from '../../../domain';
import type { PropertyFieldProps } from '../propertyFormSchema';
import { styles } from '../styles';
import { MyLocationButton } from './MyLocationButton';
import { RadiusField } from './RadiusField';

export function GeofenceFields({ control }: PropertyFieldProps): ReactElement {
  const { t } = useTranslation('properties');
  const { maps } = useDependencies();
  const color = useTheme().colors.primary;
  const { field, fieldState } = useController({ control, name: 'coordinates' });
  const radiusField = useController({ control, name: 'geofenceRadiusM' }).field;
  const center = parseCoordinates(field.value);

  function setCenter(coordinates: Coordinates): void {
    field.onChange(formatCoordinates(coordinates));
  }

  /** Replaces a pasted link with the coordinates that were read from it. */
  function finishEditing(): void {
    if (center) {
      setCenter(center);
    }
    field.onBlur();
  }

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t(
          maps.isAvailable
            ? 'geofence.instructions'
            : 'geofence.instructionsWithoutMap',
        )}
      </Text>
      <MyLocationButton onLocate={setCenter} />
      <TextField
        ref={field.ref}
        label={t('geofence.coordinates')}
        placeholder={t('geofence.coordinatesPlaceholder')}
        error={fieldState.error?.message}
        icon="location-outline"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={finishEditing}
      />
      {maps.isAvailable && (
        <View style={styles.mapFrame}>
          <maps.MapView
            accessibilityLabel={t('geofence.map')}
            geofence={
              center ? { center, radiusM: radiusField.value, color } : undefined
            }
            onPinMove={setCenter}
            style={styles.fill}
          />
        </View>
      )}
      <RadiusField
        radiusM={radiusField.value}
        onChange={radiusField.onChange}
      />
    </>
  );
}
