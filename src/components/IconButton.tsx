import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, radii, sizes, type ColorName } from '../constants/theme';
import { applyOpacity } from '../utils/color';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'tonal' | 'primary' | 'plain';
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel: label,
  onPress,
  variant = 'tonal',
  color = variant === 'primary' ? 'background' : 'text',
  size = sizes.target,
  badgeCount = 0,
  loading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const backgroundColors = {
    tonal: applyOpacity(colors.text, 0.1),
    primary: theme.colors.primary,
    plain: 'transparent',
  };
  return (
    <Touchable
      aria-label={
        badgeCount > 0 ? t('badge.label', { label, count: badgeCount }) : label
      }
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          backgroundColor: backgroundColors[variant],
        },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={theme.colors[color]} />
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
});
