import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  facts: {
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
