import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, type ColorName } from '../constants/theme';
import { formatPercent } from '../utils/numberFormat';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface ProgressRingProps {
  /** 0–100; null shows "—". */
  percent: number | null;
  color?: ColorName;
  size?: number;
}

export function ProgressRing({
  percent,
  color = 'success',
  size = 56,
}: ProgressRingProps): ReactElement {
  const theme = useTheme();
  const center = size / 2;
  const strokeWidth = size / 10;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = (circumference * (percent ?? 0)) / 100;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.rotated]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={theme.colors[color]}
              strokeDasharray={[arcLength, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.24, lineHeight: size * 0.32 }}
      >
        {formatPercent(percent, 0)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its rightmost point; the arc starts at the top.
  rotated: { transform: [{ rotate: '-90deg' }] },
});
