import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../constants/theme';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

interface SectionTitleProps {
  title: string;
  /** Muted text at the end of the row, such as a count. */
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({
  title,
  detail,
  trailing,
  style,
}: SectionTitleProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.bar, { backgroundColor: theme.colors.primary }]} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          style={styles.detail}
        >
          {detail}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 28 },
  bar: { width: 4, height: 24, borderRadius: radii.round },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
});
