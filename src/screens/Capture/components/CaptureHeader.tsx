import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IconButton, Row, Text } from '../../../components';
import { TorchButton } from '../../../components/camera/TorchButton';
import { colors, MAX_FONT_SCALE, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import { styles } from '../styles';

/** Keeps the status bar and the unit number legible over a door lit by the torch. */
function Scrim(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} />
            <Stop
              offset="0.4"
              stopColor={colors.background}
              stopOpacity={0.92}
            />
            <Stop
              offset="0.68"
              stopColor={colors.background}
              stopOpacity={0.66}
            />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface CaptureHeaderProps {
  unit: RouteUnit | null;
  /** The route in the porter's walking order. */
  units: RouteUnit[];
  hasTorch: boolean;
  onClose: () => void;
}

export function CaptureHeader({
  unit,
  units,
  hasTorch,
  onClose,
}: CaptureHeaderProps): ReactElement {
  const { t } = useTranslation('capture');
  const { formatBuildingLabel, formatUnitLabel } = useFormatters();
  const insets = useSafeAreaInsets();
  const buildingUnits = units.filter(
    ({ buildingId }) => buildingId === unit?.buildingId,
  );
  return (
    <Row
      gap={spacing.sm}
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      <Scrim />
      <IconButton
        icon="close"
        accessibilityLabel={t('close')}
        onPress={onClose}
      />
      <View style={styles.fill}>
        {unit && (
          <>
            <Text
              variant="captionStrong"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            >
              {t('position', {
                building: formatBuildingLabel(unit.buildingLabel),
                position: buildingUnits.indexOf(unit) + 1,
                total: buildingUnits.length,
              })}
            </Text>
            <Text
              role="heading"
              aria-label={formatUnitLabel(unit.number)}
              variant="display"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {unit.number}
            </Text>
          </>
        )}
      </View>
      <View style={styles.headerSide}>{hasTorch && <TorchButton />}</View>
    </Row>
  );
}
