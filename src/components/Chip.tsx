import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  getTintColor,
  MAX_FONT_SCALE,
  radii,
  spacing,
  type ColorName,
} from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A read-only status label. */
export function Chip({
  label,
  icon,
  color = 'textMuted',
  style,
}: ChipProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: getTintColor(theme.colors[color]) },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.large}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
