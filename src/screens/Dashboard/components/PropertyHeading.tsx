import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressRing, Row, Text } from '../../../components';
import type { DashboardMarker } from '../../../services/dashboardQueries';
import { styles } from '../styles';

interface PropertyHeadingProps {
  property: Pick<DashboardMarker, 'name' | 'completionPct'>;
  /** Shown beside the name, or below it when both do not fit. */
  chip?: ReactNode;
  children?: ReactNode;
}

export function PropertyHeading({
  property,
  chip,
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
          {chip}
        </View>
        {children}
      </View>
    </Row>
  );
}
