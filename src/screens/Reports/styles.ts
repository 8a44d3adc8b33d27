import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  fill: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    marginVertical: -spacing.xs,
  },
});
