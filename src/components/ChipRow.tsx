import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto several lines instead of scrolling horizontally. */
  wrap?: boolean;
}

/** Lays out chips. When scrolling, it extends through the parent's gutter to the screen edges. */
export function ChipRow({
  children,
  wrap = false,
}: ChipRowProps): ReactElement {
  if (wrap) {
    return <View style={styles.wrapped}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
