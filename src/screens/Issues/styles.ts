import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  skeletonCard: { gap: spacing.sm, padding: spacing.md },
  skeletonText: { flex: 1, gap: spacing.sm },
});
