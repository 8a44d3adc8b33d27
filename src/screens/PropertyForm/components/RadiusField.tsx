import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row, Slider, Text, useTheme } from '../../../components';
import { MAX_GEOFENCE_RADIUS_M, MIN_GEOFENCE_RADIUS_M } from '../../../domain';
import { styles } from '../styles';

const STEP_M = 10;

interface RadiusFieldProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

function snapRadius(radiusM: number): number {
  const roundedM = Math.round(radiusM / STEP_M) * STEP_M;
  return Math.min(
    Math.max(roundedM, MIN_GEOFENCE_RADIUS_M),
    MAX_GEOFENCE_RADIUS_M,
  );
}

export function RadiusField({
  radiusM,
  onChange,
}: RadiusFieldProps): ReactElement {
  const { t } = useTranslation('properties');
  const { colors } = useTheme();
  return (
    <View style={styles.radius}>
      <Row>
        <Text variant="captionStrong" color="textMuted" style={styles.fill}>
          {t('geofence.radius')}
        </Text>
        <Text variant="heading" aria-live="polite">
          {t('geofence.meters', { radiusM })}
        </Text>
      </Row>
      <Row>
        <IconButton
          icon="remove"
          accessibilityLabel={t('geofence.decreaseRadius')}
          disabled={radiusM <= MIN_GEOFENCE_RADIUS_M}
          onPress={() => onChange(snapRadius(radiusM - STEP_M))}
        />
        <View style={styles.fill}>
          <Slider
            accessibilityLabel={t('geofence.radius')}
            value={radiusM}
            min={MIN_GEOFENCE_RADIUS_M}
            max={MAX_GEOFENCE_RADIUS_M}
            onChange={value => onChange(snapRadius(value))}
            trackColors={[colors.border, colors.primary]}
            thumbColor={colors.primary}
          />
        </View>
        <IconButton
          icon="add"
          accessibilityLabel={t('geofence.increaseRadius')}
          disabled={radiusM >= MAX_GEOFENCE_RADIUS_M}
          onPress={() => onChange(snapRadius(radiusM + STEP_M))}
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {t('geofence.radiusHint')}
      </Text>
    </View>
  );
}
