import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { UNIT_OUTCOME_APPEARANCE } from '../../constants/unitOutcome';
import { useFormatters } from '../../i18n';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { UnitResult } from './buildGridRows';
import { OutcomeThumbnail } from './OutcomeThumbnail';

/** Opens the result's pickup, or the unit's history when it has none. */
export function UnitResultTile({
  result,
}: {
  result: UnitResult;
}): ReactElement {
  const { t } = useTranslation(['common', 'dashboard']);
  const { formatPickupReason, formatUnitLabel } = useFormatters();
  const navigation = useNavigation();
  const { unitId, unitNumber, serviceDate, outcome, pickup } = result;
  const { icon, color, labelKey } = UNIT_OUTCOME_APPEARANCE[outcome];
  const skipReason =
    outcome === 'skipped' && pickup?.reason
      ? formatPickupReason(pickup.reason)
      : null;
  const anomalyLabels = (pickup?.anomalyCodes ?? []).map(code =>
    t(`anomalies.${code}`),
  );

  function openResult(): void {
    if (pickup) {
      navigation.navigate('PickupDetail', { pickupId: pickup.id });
    } else {
      navigation.navigate('UnitHistory', { unitId, endDate: serviceDate });
    }
  }

  return (
    <Touchable
      aria-label={[
        formatUnitLabel(unitNumber),
        t(labelKey),
        skipReason,
        ...anomalyLabels,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={openResult}
    >
      <OutcomeThumbnail outcome={outcome} photo={pickup?.photo} />
      <Row gap={spacing.xs} style={styles.titleRow}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {unitNumber}
        </Text>
        {anomalyLabels.length > 0 && (
          <Icon name="flag" size={16} color="warning" />
        )}
        <Icon name={icon} size={16} color={color} />
      </Row>
      <Text variant="footnote" color={color}>
        {t(labelKey)}
      </Text>
      {skipReason !== null && (
        <Text variant="footnote" color="textMuted" numberOfLines={2}>
          {skipReason}
        </Text>
      )}
      {anomalyLabels.length > 0 && (
        <Text variant="footnote" color="warning">
          {anomalyLabels.join(', ')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginTop: spacing.xs },
  title: { flex: 1 },
});
