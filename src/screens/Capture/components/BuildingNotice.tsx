import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Row, Text, useTheme } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RouteUnit } from '../../../sync/assignmentOverlay';
import { needsVisit } from '../../../utils/routeProgress';
import { styles } from '../styles';

interface BuildingNoticeProps {
  unit: RouteUnit;
  lastUnit: RouteUnit | null;
  units: RouteUnit[];
}

/** Names the building of `unit`, and the units that are still pending in the one before. */
export function BuildingNotice({
  unit,
  lastUnit,
  units,
}: BuildingNoticeProps): ReactElement {
  const { t } = useTranslation('capture');
  const { formatBuildingLabel } = useFormatters();
  const theme = useTheme();
  const pendingNumbers = units
    .filter(
      ({ buildingId }) =>
        buildingId === lastUnit?.buildingId && buildingId !== unit.buildingId,
    )
    .filter(needsVisit)
    .map(({ number }) => number);
  return (
    <Row
      style={[
        styles.buildingNotice,
        {
          borderColor: theme.colors.primary,
          backgroundColor: theme.selectedBackground,
        },
      ]}
    >
      <IconCircle icon="walk" />
      <View accessible style={styles.fill}>
        <Text variant="caption" color="textMuted">
          {t('nextBuilding')}
        </Text>
        <Text variant="title">{formatBuildingLabel(unit.buildingLabel)}</Text>
        {lastUnit && pendingNumbers.length > 0 && (
          <Text variant="captionStrong" color="warning" numberOfLines={2}>
            {t('stillPending', {
              building: formatBuildingLabel(lastUnit.buildingLabel),
              numbers: pendingNumbers.join(', '),
            })}
          </Text>
        )}
      </View>
    </Row>
  );
}
