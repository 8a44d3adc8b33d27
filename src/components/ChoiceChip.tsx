import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Content color while not selected. */
  color?: ColorName;
  /** A tile with the icon above the label; tiles share their row equally. */
  stacked?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({
  label,
  selected,
  onPress,
  role = 'radio',
  icon,
  trailingIcon,
  disabled = false,
  color = disabled ? 'textDisabled' : 'text',
  stacked = false,
  accessibilityLabel = label,
  style,
}: ChoiceChipProps): ReactElement {
  const theme = useTheme();
  const contentColor = selected ? 'primary' : color;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        stacked && styles.stacked,
        selected && {
          borderColor: theme.colors.primary,
          backgroundColor: theme.selectedBackground,
        },
        style,
      ]}
    >
      {icon && (
        <Icon name={icon} size={stacked ? 26 : 18} color={contentColor} />
      )}
      <Text
        variant="bodyStrong"
        color={contentColor}
        align="center"
        numberOfLines={stacked ? 2 : 1}
        maxFontSizeMultiplier={stacked ? MAX_FONT_SCALE.compact : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={contentColor} />
      )}
    </Touchable>
  );
}

type FilterChipProps = Pick<
  ChoiceChipProps,
  'label' | 'selected' | 'onPress' | 'icon' | 'accessibilityLabel'
>;

/** Opens a picker. `selected` means that the filter is applied. */
export function FilterChip(props: FilterChipProps): ReactElement {
  return (
    <ChoiceChip
      role="button"
      trailingIcon="chevron-down"
      style={styles.filter}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  stacked: {
    flex: 1,
    flexDirection: 'column',
    gap: spacing.xs,
    alignSelf: 'stretch',
    minHeight: 84,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  filter: { maxWidth: 240 },
  label: { flexShrink: 1 },
});
