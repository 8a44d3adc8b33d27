import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import type { Measure } from '../../../services/analyticsQueries';
import { useMeasureFormat } from '../hooks/useMeasureFormat';
import { styles } from '../styles';

interface MeasureTileProps {
  measure: Measure;
  value: number | null;
  onPress: () => void;
}

export function MeasureTile({
  measure,
  value,
  onPress,
}: MeasureTileProps): ReactElement {
  const { t } = useTranslation('analytics');
  const label = t(`measures.${measure}`);
  const valueLabel = useMeasureFormat(measure).formatValue(value);
  return (
    <Card
      accessibilityLabel={t('chart.show', {
        measure: label,
        value: valueLabel,
      })}
      onPress={onPress}
      style={styles.measureTile}
    >
      <Row gap={spacing.xs}>
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {label}
        </Text>
        <Icon name="stats-chart" size={14} color="primary" />
      </Row>
      <Text variant="title">{valueLabel}</Text>
    </Card>
  );
}
