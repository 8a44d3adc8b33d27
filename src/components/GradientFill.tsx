import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { GradientColors } from '../constants/theme';
import { useTheme } from './ThemeProvider';

interface GradientFillProps {
  /** Defaults to the theme's primary gradient. */
  colors?: GradientColors;
}

/** Fills its parent with a diagonal gradient. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({ colors }: GradientFillProps): ReactElement {
  const gradientId = useId();
  const theme = useTheme();
  const [startColor, endColor] = colors ?? theme.primaryGradient;
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        { backgroundColor: startColor },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.38" x2="1" y2="0.62">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { pointerEvents: 'none' },
});
