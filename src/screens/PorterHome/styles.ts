import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  cardTitles: { flex: 1, gap: spacing.xxs },
  cardTitleRow: {
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: spacing.xs,
  },
  cardTitle: { flexShrink: 1 },
  facts: { columnGap: spacing.lg, rowGap: spacing.sm },
  progress: { gap: spacing.sm },
  progressLabels: { justifyContent: 'space-between', rowGap: 0 },
  presenceHint: { marginLeft: spacing.xl },
  action: { flexGrow: 1, minWidth: '40%' },
});
