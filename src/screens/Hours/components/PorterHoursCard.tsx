import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Chip, ListRow, Row, Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n';
import type { PorterHours } from '../../../services/hoursQueries';
import { styles } from '../styles';

const COUNT_CHIPS = [
  { field: 'autoClosedCount', icon: 'alert-circle', color: 'warning' },
  { field: 'flaggedCount', icon: 'flag', color: 'warning' },
  { field: 'openCount', icon: 'walk', color: 'accent' },
] as const;

interface PorterHoursCardProps {
  porter: PorterHours;
  onPress: () => void;
}

export function PorterHoursCard({
  porter,
  onPress,
}: PorterHoursCardProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDuration } = useFormatters();
  const chips = COUNT_CHIPS.filter(({ field }) => porter[field] > 0);
  return (
    <Card onPress={onPress} style={styles.porterCard}>
      <ListRow
        titleVariant="heading"
        title={porter.porterName}
        subtitle={t('hours.shiftCount', { count: porter.shiftCount })}
        leading={<Avatar name={porter.porterName} />}
        trailing={
          <Text variant="heading">{formatDuration(porter.durationMs)}</Text>
        }
      />
      {chips.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {chips.map(({ field, icon, color }) => (
            <Chip
              key={field}
              icon={icon}
              color={color}
              label={t(`hours.${field}`, { count: porter[field] })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
