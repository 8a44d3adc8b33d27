import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, radii, type ColorName } from '../constants/theme';
import { useTheme } from './ThemeProvider';

const WIDTH_TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: motion.durationMs,
} as const;

interface ProgressBarProps {
  /** Drawn from left to right; each `color` appears once. */
  segments: readonly { value: number; color: ColorName }[];
  total: number;
  accessibilityLabel: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  segments,
  total,
  accessibilityLabel,
  height = 10,
  style,
}: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const visibleSegments =
    total > 0 ? segments.filter(({ value }) => value > 0) : [];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      // Android accepts only integer range values.
      aria-valuemax={Math.round(total)}
      aria-valuenow={Math.round(
        visibleSegments.reduce((sum, { value }) => sum + value, 0),
      )}
      style={[styles.track, { height }, style]}
    >
      {visibleSegments.map(({ value, color }) => (
        <Animated.View
          key={color}
          style={[
            styles.segment,
            {
              width: `${(value / total) * 100}%`,
              backgroundColor: theme.colors[color],
            },
            !isMotionReduced && WIDTH_TRANSITION,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  segment: { flexShrink: 1, minWidth: 3 },
});
