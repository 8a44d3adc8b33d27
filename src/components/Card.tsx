import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../constants/theme';
import { applyOpacity } from '../utils/color';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card one button, so it must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Tints the border of a card that needs attention. */
  borderColor?: ColorName;
  /** Removes the gap and most vertical padding, for rows that have their own. */
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  borderColor,
  dense = false,
  style,
}: CardProps): ReactElement {
  const theme = useTheme();
  const cardStyle = [
    styles.card,
    dense && styles.dense,
    borderColor && {
      borderColor: applyOpacity(theme.colors[borderColor], 0.45),
    },
    style,
  ];
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dense: { gap: 0, paddingVertical: spacing.sm },
});
