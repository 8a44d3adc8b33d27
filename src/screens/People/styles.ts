import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  personCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  personText: { flex: 1, gap: spacing.xxs },
  personName: { flexGrow: 1, flexShrink: 1 },
});
