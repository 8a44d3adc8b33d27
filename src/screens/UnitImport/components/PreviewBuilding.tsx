import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n';
import type { BuildingInput } from '../../../services/unitSetupQueries';
import { styles } from '../styles';

const INITIAL_VISIBLE_COUNT = 9;
const VISIBLE_COUNT_STEP = 200;

/** Shows a building's first units, and more of them on each press. */
export function PreviewBuilding({
  building: { label, unitNumbers },
}: {
  building: BuildingInput;
}): ReactElement {
  const { t } = useTranslation(['units', 'common']);
  const { formatBuildingLabel } = useFormatters();
  const [visibleCount, setVisibleCount] = useRecyclingState(
    INITIAL_VISIBLE_COUNT,
    [label],
  );
  const hiddenCount = unitNumbers.length - visibleCount;
  const showMore = () => setVisibleCount(visibleCount + VISIBLE_COUNT_STEP);
  return (
    <Card onPress={hiddenCount > 0 ? showMore : undefined}>
      <Row>
        <Text variant="heading" style={styles.fill}>
          {formatBuildingLabel(label)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('common:counts.units', { count: unitNumbers.length })}
        </Text>
      </Row>
      <Row wrap gap={spacing.sm}>
        {unitNumbers.slice(0, visibleCount).map(unitNumber => (
          <Chip key={unitNumber} label={unitNumber} color="text" />
        ))}
        {hiddenCount > 0 && (
          <Chip
            color="primary"
            label={t('import.moreUnits', { hiddenCount })}
          />
        )}
      </Row>
    </Card>
  );
}
