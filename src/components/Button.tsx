import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  getTintColor,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../constants/theme';
import { applyOpacity } from '../utils/color';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'background',
  secondary: 'text',
  danger: 'error',
  ghost: 'primary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** Minimum height 48, 56 or 64. */
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Places the icon above the label. */
  stacked?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  stacked = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const contentColor = disabled ? 'textDisabled' : CONTENT_COLORS[variant];
  const inlineVariant = size === 'large' ? 'subtitle' : 'bodyStrong';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        sizeStyles[size],
        variantStyles[variant],
        stacked && styles.stacked,
        disabled && variant !== 'ghost' && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && !disabled && <GradientFill />}
      {loading && (
        <ActivityIndicator aria-hidden color={theme.colors[contentColor]} />
      )}
      {icon && !loading && (
        <Icon
          name={icon}
          size={size === 'small' ? 20 : 22}
          color={contentColor}
        />
      )}
      <Text
        variant={stacked ? 'captionStrong' : inlineVariant}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={stacked ? MAX_FONT_SCALE.large : undefined}
        style={[styles.label, variant === 'primary' && styles.boldLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.target,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  stacked: {
    flexDirection: 'column',
    gap: spacing.xxs,
    minHeight: 64,
    minWidth: 76,
  },
  disabled: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
  boldLabel: { fontWeight: '700' },
});

const sizeStyles = StyleSheet.create({
  small: { minHeight: sizes.target, paddingHorizontal: 14 },
  regular: { minHeight: sizes.porterTarget },
  large: { minHeight: 64 },
});

const variantStyles = StyleSheet.create({
  primary: {},
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  danger: {
    backgroundColor: getTintColor(colors.error),
    borderWidth: sizes.border,
    borderColor: applyOpacity(colors.error, 0.4),
  },
  ghost: {},
});
