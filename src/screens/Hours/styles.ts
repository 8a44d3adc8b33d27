import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  durationCard: { flex: 2.5 },
  porterCard: { gap: spacing.xs, paddingVertical: spacing.md },
});
