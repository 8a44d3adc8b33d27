import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Muted text before `trailing`, such as a setting's current value. */
  value?: string;
  /** Defaults to a chevron when `onPress` is set; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  iconColor,
  leading,
  value,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={20} color="textMuted" />
  ),
  disabled = false,
  accessibilityLabel,
  style,
}: ListRowProps): ReactElement {
  const rowStyle = [styles.row, disabled && styles.disabled, style];
  const content = (
    <>
      {icon && (
        <IconCircle variant="tinted" icon={icon} color={iconColor} size={40} />
      )}
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.porterTarget,
  },
  disabled: { opacity: 0.5 },
  text: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '45%' },
});
