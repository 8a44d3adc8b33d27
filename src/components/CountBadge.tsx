import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, radii } from '../constants/theme';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. The parent's accessibility label must include `count`. */
export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const theme = useTheme();
  if (count <= 0) {
    return null;
  }
  return (
    <View
      style={[styles.badge, { backgroundColor: theme.colors.accent }, style]}
    >
      <Text
        variant="footnote"
        color="background"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontWeight: '700' },
});
