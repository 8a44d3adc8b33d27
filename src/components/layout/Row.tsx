import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';

interface RowProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

/** A horizontal flex container whose children are centered vertically. */
export function Row({
  gap = spacing.md,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { columnGap: gap }, wrap && styles.wrapped, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.sm },
});
