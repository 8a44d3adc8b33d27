import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  ProgressRing,
  Row,
  ServiceStatusChip,
  Text,
} from '../../../components';
import type { DashboardMarker } from '../../../services/dashboardQueries';
import { styles } from '../styles';

interface PropertyHeadingProps {
  property: Pick<DashboardMarker, 'name' | 'completionPct' | 'status'>;
  children?: ReactNode;
}

export function PropertyHeading({
  property,
  children,
}: PropertyHeadingProps): ReactElement {
  return (
    <Row>
      <ProgressRing percent={property.completionPct} />
      <View style={styles.headingText}>
        <View style={styles.nameRow}>
          <Text variant="heading" style={styles.name}>
            {property.name}
          </Text>
          <ServiceStatusChip status={property.status} />
        </View>
        {children}
      </View>
    </Row>
  );
}
