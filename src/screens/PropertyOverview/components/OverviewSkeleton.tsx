import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../../components';
import { radii } from '../../../constants/theme';
import { styles } from '../styles';

const BUILDING_COUNT = 6;

export function OverviewSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={200} radius={radii.card} />
      <Skeleton width="40%" height={28} />
      <View style={styles.buildingGrid}>
        {Array.from({ length: BUILDING_COUNT }, (_, index) => (
          <View key={index} style={styles.buildingCell}>
            <Skeleton height={88} radius={radii.control} />
          </View>
        ))}
      </View>
    </>
  );
}
