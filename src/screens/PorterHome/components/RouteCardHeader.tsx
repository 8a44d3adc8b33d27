import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconCircle, Row, Text } from '../../../components';
import type { Property } from '../../../types/api';
import type { RouteStatus } from '../getRouteStatus';
import { styles } from '../styles';

const STATUS_APPEARANCE = {
  on_site: { icon: 'location', color: 'success' },
  clocked_in: { icon: 'time', color: 'primary' },
  done: { icon: 'checkmark-circle', color: 'success' },
  in_progress: { icon: 'walk', color: 'accent' },
  not_started: { icon: 'ellipse-outline', color: 'textMuted' },
  cancelled: { icon: 'close-circle', color: 'textMuted' },
  reassigned: { icon: 'swap-horizontal', color: 'textMuted' },
} as const;

interface RouteCardHeaderProps {
  property: Property;
  status: RouteStatus | 'on_site';
}

export function RouteCardHeader({
  property,
  status,
}: RouteCardHeaderProps): ReactElement {
  const { t } = useTranslation('porterHome');
  const isHighlighted = status === 'on_site' || status === 'clocked_in';
  return (
    <Row>
      <IconCircle
        icon="business"
        variant={isHighlighted ? 'gradient' : 'raised'}
      />
      <View style={styles.cardTitles}>
        <Row wrap style={styles.cardTitleRow}>
          <Text role="heading" variant="heading" style={styles.cardTitle}>
            {property.name}
          </Text>
          <Chip {...STATUS_APPEARANCE[status]} label={t(`status.${status}`)} />
        </Row>
        <Text variant="caption" color="textMuted">
          {property.address}
        </Text>
      </View>
    </Row>
  );
}
