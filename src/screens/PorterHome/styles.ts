import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  cardTitleRow: {
    flex: 1,
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  cardTitles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  facts: { columnGap: spacing.lg, rowGap: spacing.sm },
  progress: { gap: spacing.sm },
  progressLabels: { justifyContent: 'space-between', rowGap: 0 },
  presenceHint: { marginLeft: spacing.xl },
  action: { flexGrow: 1, minWidth: '40%' },
});
