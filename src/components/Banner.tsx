import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  getTintColor,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../constants/theme';
import { applyOpacity } from '../utils/color';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'accent', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'warning' },
  error: { color: 'error', icon: 'alert-circle' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

export interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { color } = TONES[tone];
  const toneColor = useTheme().colors[color];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        {
          backgroundColor: getTintColor(toneColor),
          borderColor: applyOpacity(toneColor, 0.2),
        },
        style,
      ]}
    >
      <Icon name={icon} color={color} />
      <View accessible style={styles.text}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant={title ? 'caption' : 'captionStrong'}>{message}</Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={color} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '35%',
  },
});
