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
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted" style={styles.text}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 28 },
  bar: { width: 4, height: 24, borderRadius: radii.round },
  // With large text, the detail moves below the title.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  text: { flexShrink: 1 },
});
