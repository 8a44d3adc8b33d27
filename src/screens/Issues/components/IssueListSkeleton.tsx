import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Row, Skeleton } from '../../../components';
import { ISSUE_THUMBNAIL_SIZE } from '../../../components/issues/IssueCard';
import { radii } from '../../../constants/theme';
import { styles } from '../styles';

const CARD_COUNT = 4;

export function IssueListSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={styles.skeletonCard}>
      <Row>
        <Skeleton
          width={ISSUE_THUMBNAIL_SIZE}
          height={ISSUE_THUMBNAIL_SIZE}
          radius={radii.chip}
        />
        <View style={styles.skeletonText}>
          <Skeleton width="75%" height={16} />
          <Skeleton width="50%" height={12} />
          <Skeleton width="65%" height={12} />
        </View>
      </Row>
      <Skeleton width={80} height={28} radius={radii.chip} />
    </Card>
  ));
}
