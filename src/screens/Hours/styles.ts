import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  porterCard: { gap: spacing.xs, paddingVertical: spacing.md },
});
