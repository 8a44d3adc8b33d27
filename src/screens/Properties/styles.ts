import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  facts: { columnGap: spacing.lg },
});
