import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Card } from '../Card';
import { Row } from '../layout/Row';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = 8,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

function SkeletonTitle({ iconRadius }: { iconRadius: number }): ReactElement {
  return (
    <Row>
      <Skeleton
        width={sizes.target}
        height={sizes.target}
        radius={iconRadius}
      />
      <View style={styles.lines}>
        <Skeleton width="70%" />
        <Skeleton width="45%" height={12} />
      </View>
      <Skeleton width={72} height={28} radius={radii.chip} />
    </Row>
  );
}

function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonTitle iconRadius={radii.chip} />
    </View>
  );
}

function SkeletonCard(): ReactElement {
  return (
    <Card>
      <SkeletonTitle iconRadius={radii.round} />
      <Skeleton height={28} />
    </Card>
  );
}

interface SkeletonListProps {
  shape?: 'card' | 'row';
  count?: number;
}

export function SkeletonList({
  shape = 'card',
  count = 3,
}: SkeletonListProps): ReactElement {
  const Shape = shape === 'card' ? SkeletonCard : SkeletonRow;
  return (
    <View style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Shape key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  row: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  list: { gap: spacing.md },
});
