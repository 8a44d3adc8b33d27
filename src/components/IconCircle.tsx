import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  getTintColor,
  radii,
  type ColorName,
} from '../constants/theme';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface IconCircleProps {
  icon?: IconName;
  /** One or two characters that replace the icon, such as a step number. */
  text?: string;
  variant?: 'gradient' | 'raised' | 'tinted';
  color?: ColorName;
  size?: number;
}

export function IconCircle({
  icon,
  text,
  variant = 'gradient',
  color = variant === 'gradient' ? 'background' : 'primary',
  size = 52,
}: IconCircleProps): ReactElement {
  const theme = useTheme();
  const backgroundColor =
    variant === 'tinted'
      ? getTintColor(theme.colors[color])
      : colors.surfaceRaised;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {variant === 'gradient' && <GradientFill />}
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <Text
          variant="heading"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size / 2 }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
